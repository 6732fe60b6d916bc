import { serve } from '../../src/server';
import { readSettings } from '../../src/settings';

await serve(readSettings());
