// Checks the built app, its service worker and the admin, which holds the voucher desk, against package.json's browserslist.
import { spawnSync } from 'node:child_process';

import compatData, { type BrowserName, type Identifier } from '@mdn/browser-compat-data' with { type: 'json' };
import browserslist from 'browserslist';
import { ESLint } from 'eslint';
import compat from 'eslint-plugin-compat';

import { guardedApis } from './guardedApis';

const builtFiles = 'dist/{app,admin}/**/*.js';

const browsers = browserslist().map((entry) => {
  const [name = '', version = ''] = entry.split(' ');
  return { name: name.replace('ios_saf', 'safari_ios') as BrowserName, version: parseFloat(version) };
});

/** eslint-plugin-compat knows no static members of web APIs, such as `AbortSignal.timeout`. MDN's data does. */
const missingStatics = Object.entries(compatData.api).flatMap(([object, members]) =>
  Object.keys(members)
    .filter((member) => member.endsWith('_static'))
    .filter((member) =>
      browsers.some(({ name, version }) => {
        const statements = [(members as Identifier)[member]?.__compat?.support[name] ?? []].flat();
        return !statements.some(({ version_added }) => parseFloat(String(version_added).replace('≤', '')) <= version);
      }),
    )
    .map((member) => ({ object, property: member.replace('_static', '') }))
    .filter(({ property }) => !guardedApis.includes(object) && !guardedApis.includes(`${object}.${property}`)),
);

// The language: its syntax and built-ins. es-check writes Array.findLast as ArrayFindLast.
const allowed = guardedApis.map((api) => api.replace(/\.(\w)/, (_, letter: string) => letter.toUpperCase()));
const language = spawnSync(
  'es-check',
  ['checkBrowser', builtFiles, '--module', '--checkFeatures', '--allowList', allowed.join()],
  { stdio: 'inherit' },
);

// The web's APIs, and regular expressions.
const eslint = new ESLint({
  overrideConfigFile: true,
  allowInlineConfig: false,
  baseConfig: {
    plugins: { compat },
    settings: { polyfills: guardedApis },
    rules: { 'compat/compat': 'error', 'no-restricted-properties': ['error', ...missingStatics] },
  },
});
const faults = (await eslint.lintFiles(builtFiles)).filter(({ errorCount }) => errorCount > 0);
console.log(await (await eslint.loadFormatter()).format(faults));

if (language.status !== 0 || faults.length > 0) process.exitCode = 1;
