import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Gradle and Xcode make a release's bundle with `expo export:embed`, unless `expo run` has made it for them. */
export const isBundlingRelease = (): boolean =>
  /^(export:embed|run\b)/.test(process.argv[2] ?? '') && process.env.NODE_ENV === 'production';

/** Stops a release that would install and then not work. */
export function checkRelease(projectRoot: string, serverUrl = '', mapsKey = ''): void {
  if (!URL.canParse(serverUrl) || !serverUrl.startsWith('https://')) {
    throw new Error("A release needs the server's https:// address as SERVER_URL in client/.env.");
  }
  // Android's map crashes when the app expects a key that its manifest lacks.
  const manifest = join(projectRoot, 'android/app/src/main/AndroidManifest.xml');
  if (existsSync(manifest) && !readFileSync(manifest, 'utf8').includes(mapsKey)) {
    throw new Error('GOOGLE_MAPS_API_KEY is newer than the native projects. Run `npm run native-projects` in client/.');
  }
}
