import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { packagePath } from '../../server/config/paths';

export const settingsOf = (values: Record<string, string>): string =>
  Object.entries(values)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');

/** A copy of the app's configuration, in which Expo's commands run as on a city's computer. None needs an SDK. */
export class NativeProject {
  private readonly root = mkdtempSync(join(tmpdir(), 'recycling-native-'));
  private readonly folder = join(this.root, 'client');

  constructor(files: Record<string, string>) {
    mkdirSync(this.folder);
    symlinkSync(packagePath('node_modules'), join(this.root, 'node_modules'));
    for (const part of ['app.config.ts', 'index.ts', 'package.json', 'assets', 'locales', 'native']) {
      cpSync(packagePath(`client/${part}`), join(this.folder, part), { recursive: true });
    }
    this.write(files);
  }

  write(files: Record<string, string>): void {
    for (const [name, text] of Object.entries(files)) writeFileSync(join(this.folder, name), text);
  }

  /** Empty for a file that was not written. */
  read(path: string): string {
    return existsSync(join(this.folder, path)) ? readFileSync(join(this.folder, path), 'utf8') : '';
  }

  /** With none of this shell's variables, as under Xcode. */
  private async run(script: string, ...args: string[]): Promise<string> {
    const env = { PATH: process.env.PATH, HOME: this.root, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const { stdout } = await promisify(execFile)(process.execPath, [packagePath(`node_modules/${script}`), ...args], {
      cwd: this.folder,
      env,
    });
    return stdout;
  }

  /** Writes the Gradle and Xcode projects, and the `app.config` that each of their builds puts in the app. */
  async generate(): Promise<void> {
    await this.run('expo/bin/cli', 'prebuild', '--clean', '--no-install');
    await this.run('expo-constants/scripts/getAppConfig.js', '.', 'android');
  }

  /** The React Native modules that Gradle or CocoaPods would be told to link. */
  async linkedModules(platform: string): Promise<string[]> {
    const config = await this.run('expo/bin/autolinking', 'react-native-config', '--json', '--platform', platform);
    return Object.keys(JSON.parse(config).dependencies);
  }

  bundleRelease(platform: string): Promise<unknown> {
    return this.run('expo/bin/cli', 'export:embed', '--platform', platform, '--dev', 'false', '--bundle-output', 'out');
  }

  remove(): void {
    rmSync(this.root, { recursive: true });
  }
}
