const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

/** The phone tests talk to the real API, over an in-memory database with a small seed. */
module.exports = async function startApi(_globalConfig, { rootDir }) {
  const api = spawn(process.execPath, ['--import', 'tsx', 'test/support/standIn.ts'], {
    cwd: `${rootDir}/../server`,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = createInterface({ input: api.stdout });
  const [address] = await Promise.race([once(lines, 'line'), once(lines, 'close')]);
  if (!address) throw new Error('The stand-in API did not start');
  globalThis.standInApi = api;
  process.env.EXPO_PUBLIC_API_URL = address;
  // Expo's own fetch is native code; this leaves Node's in its place.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
};
