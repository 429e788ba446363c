/* global __dirname */
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { buildSync } = require('esbuild');
const zod = require('zod');

const sourceFolders = ['../contract', 'api', 'device', 'hooks', 'services', 'store'];

/** Each `z.name` that the sources mention. `z.core` is there for its types, and would bring in everything. */
function namesInUse() {
  const sources = sourceFolders
    .map((folder) => join(__dirname, folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const names = new Set(sources.join().match(/(?<=\bz\s*\.)\w+/g));
  return [...names].filter((name) => name in zod && name !== 'core').sort();
}

/**
 * Builds zod with only the public names in use, and returns the file for Metro to take in its place.
 * Metro cannot shake zod, nor `zod/mini`: either comes with every locale, at over 100 kB gzipped. This is about 30.
 */
module.exports = function shakenZod() {
  const outfile = join(__dirname, 'build/zod.js');
  const contents = `export { ${namesInUse().join()} } from 'zod';`;
  buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, format: 'esm', outfile });
  return outfile;
};
