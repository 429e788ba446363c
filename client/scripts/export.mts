// `web` writes the web build to dist/app; `native` writes the iOS and Android bundles to client/build/native.
import { execSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';

import { finishWebBuild } from './finishWebBuild.mjs';

function runExport(folder: string, options: string[], env = {}): void {
  execSync(`expo export --output-dir ${folder} ${options.join(' ')}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

if (process.argv[2] === 'web') {
  runExport('build/web', ['--platform', 'web'], {
    // The settings in .env are the phones', and this build is public.
    EXPO_NO_DOTENV: '1',
    WEB_BASE_URL: '/app',
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
    // Plain exports, in place of a getter for each, make the scripts a tenth smaller and let more modules run late.
    EXPO_UNSTABLE_LIVE_BINDINGS: '0',
  });
  await finishWebBuild('build/web');
  rmSync('../dist/app', { recursive: true, force: true });
  cpSync('build/web', '../dist/app', { recursive: true });
} else {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  // As in Gradle's release, a source map takes the debugging tables, 0.8 MB, out of the bytecode.
  runExport('build/native', ['--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecode]);
}
