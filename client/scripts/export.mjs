// `web` writes the web build to dist/app; `native` writes the iOS and Android bundles to client/build/native.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, sep } from 'node:path';

function runExport(folder, options, env = {}) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--output-dir', folder, ...options], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Tells the service worker which files make up this build. */
function listShell(folder) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => /\.(js|css|ttf|png)$/.test(entry.name) && entry.name !== 'serviceWorker.js')
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)).replaceAll(sep, '/'));
  const worker = join(folder, 'serviceWorker.js');
  writeFileSync(worker, `self.buildFiles = ${JSON.stringify(files)};\n${readFileSync(worker, 'utf8')}`);
}

if (process.argv[2] === 'web') {
  runExport('build/web', ['--platform', 'web'], {
    WEB_BASE_URL: '/app',
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
  });
  listShell('build/web');
  rmSync('../dist/app', { recursive: true, force: true });
  cpSync('build/web', '../dist/app', { recursive: true });
} else {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExport('build/native', ['--platform', 'ios', '--platform', 'android', ...bytecode]);
}
