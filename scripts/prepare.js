// `prepare` is the only script that npm runs before it packs a git dependency, so it has to build.
// But npm also runs it after every install in the project itself, which should build nothing.
import { isAbsolute, relative } from 'node:path';

import { ROOT } from './lib/run.js';
import * as targets from './lib/targets.js';

const wayToCaller = relative(ROOT, process.env.INIT_CWD ?? ROOT);
const calledFromOutside = wayToCaller.startsWith('..') || isAbsolute(wayToCaller);

if (calledFromOutside) {
  await targets.server();
  await targets.web();
}
