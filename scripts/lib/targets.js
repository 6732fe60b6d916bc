import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { filesUnder, remakeIfStale } from './freshness.js';
import { ROOT, run } from './run.js';

const SHARED_INPUTS = ['package-lock.json', 'scripts/lib/targets.js', 'core/src'];

export function install() {
  const step = {
    doing: 'Installing libraries (a few minutes the first time)',
    inputs: ['package-lock.json'],
    output: 'node_modules',
  };
  // Both follow the lock file, but `ci` would throw away what is already there.
  const verb = existsSync(`${ROOT}node_modules`) ? 'install --no-save' : 'ci';
  return remakeIfStale(step, () => run(`npm ${verb} --include=dev --loglevel=error`));
}

export function server() {
  const inputs = [...SHARED_INPUTS, 'server/src'];
  return remakeIfStale(
    { doing: 'Building the server', inputs, output: 'server/dist' },
    async () => {
      const { build } = await import('esbuild');
      const { dependencies } = JSON.parse(readFileSync(`${ROOT}package.json`, 'utf8'));
      await build({
        absWorkingDir: ROOT,
        entryPoints: ['server/src/cli.ts'],
        outdir: 'server/dist',
        bundle: true,
        // Each command then loads only the libraries that it needs.
        splitting: true,
        platform: 'node',
        format: 'esm',
        external: Object.keys(dependencies),
      });
    },
  );
}

export function web() {
  const appFiles = ['src', 'assets', 'public', 'index.ts', 'app.json', 'metro.config.js'];
  const inputs = [...SHARED_INPUTS, ...appFiles.map((name) => `app/${name}`)];
  return remakeIfStale({ doing: 'Building the web app', inputs, output: 'app/dist' }, async () => {
    await run('npx expo export --platform web', { cwd: 'app' });
    // Compressed once here, so that the server spends nothing on it per visit.
    for (const file of filesUnder('app/dist').filter((name) => /\.(js|ttf)$/.test(name))) {
      const bytes = readFileSync(file);
      writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
      writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    }
  });
}
