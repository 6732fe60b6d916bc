import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import Database from 'better-sqlite3';

const CLI = fileURLToPath(new URL('../../server/dist/cli.js', import.meta.url));

async function printedAddress(output) {
  for await (const line of createInterface({ input: output })) {
    const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
    if (address) return address[0];
  }
  throw new Error('The server stopped before it printed its address');
}

/** The built server on a free loopback port, over a new database that holds the samples. */
export async function startServer() {
  const dataDir = mkdtempSync(join(tmpdir(), 'exams-e2e-'));
  const env = {
    DATA_DIR: dataDir,
    PORT: '0',
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await printedAddress(child.stdout);
  child.stdout.resume();
  const database = new Database(join(dataDir, 'exams.sqlite'));

  return {
    url,
    dataDir,
    /** The editor's console. */
    database,
    cli: (...words) => promisify(execFile)(process.execPath, [CLI, ...words], { env }),
    async call(method, path, { token = '', body = undefined } = {}) {
      const response = await fetch(url + path, {
        method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
      return response.status === 204 ? undefined : response.json();
    },
    async stop() {
      database.close();
      child.kill('SIGKILL');
      await once(child, 'exit');
      rmSync(dataDir, { recursive: true });
    },
  };
}
