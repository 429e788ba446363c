/* global __dirname */
const { join } = require('node:path');

const { buildSync } = require('esbuild');
const zod = require('zod');

/**
 * Each `z.name` that the sources mention. `z.core` is there for its types, and would bring in everything.
 * @param {string} sources
 */
function namesInUse(sources) {
  const names = new Set(sources.match(/(?<=\bz\s*\.)\w+/g));
  return [...names].filter((name) => name in zod && name !== 'core').sort();
}

/**
 * Builds zod with only the public names in use, and returns the file for Metro to take in its place.
 * Metro cannot shake zod, nor `zod/mini`: either comes with every locale, at over 100 kB gzipped. This is about 30.
 * @param {string} sources
 */
module.exports = function shakenZod(sources) {
  const outfile = join(__dirname, '../build/zod.js');
  const contents = `export { ${namesInUse(sources).join()} } from 'zod';`;
  buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, format: 'esm', outfile });
  return outfile;
};
