/* global __dirname */
const { basename, join } = require('node:path');

const { buildSync } = require('esbuild');

/**
 * Builds a library with only those of its public names that the app mentions, and returns the file for Metro to take in
 * its place. Metro itself leaves zod at over 100 kB compressed, where this makes 30, and saves 5 kB less of React Query.
 * @param {string} library
 * @param {string[]} mentioned
 */
module.exports = function treeShake(library, mentioned) {
  const names = Object.keys(require(library)).filter((name) => mentioned.includes(name));
  const outfile = join(__dirname, `../build/${basename(library)}.js`);
  const contents = `export { ${names.join()} } from '${library}';`;
  buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    format: 'esm',
    external: ['react'],
    define: { 'process.env.NODE_ENV': '"production"' },
    outfile,
  });
  return outfile;
};
