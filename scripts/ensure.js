// Installs, then builds the named targets (`server`, `web`), skipping whatever is up to date.
// These scripts are plain JavaScript because they run before anything is installed.
import * as targets from './lib/targets.js';

for (const name of ['install', ...process.argv.slice(2)]) await targets[name]();
