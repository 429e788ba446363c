/* global __dirname */
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const subsetFont = require('subset-font');

const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
/** @type {Record<string, number>} */
const allGlyphs = require(`${vendor}/glyphmaps/Ionicons.json`);

/**
 * Cuts Ionicons down to the names that `sources` quotes, which takes its font from 390 kB to about 25.
 * Returns the file for Metro to take in its place. An icon that the server names goes through a table in the app.
 * @param {string} sources
 */
module.exports = async function subsetIcons(sources) {
  const pieced = /.*\}-(outline|sharp)`.*/.exec(sources);
  if (pieced) throw new Error(`Write an icon's name whole, or the build cannot find it: ${pieced[0].trim()}`);
  const quoted = new Set(sources.match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
  const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => quoted.has(name)));
  const whole = readFileSync(require.resolve(`${vendor}/Fonts/Ionicons.ttf`));
  const font = await subsetFont(whole, String.fromCodePoint(...Object.values(glyphs)), { noLayoutClosure: true });

  const entry = join(__dirname, '../build/icons.js');
  mkdirSync(dirname(entry), { recursive: true });
  writeFileSync(join(dirname(entry), 'icons.ttf'), font);
  writeFileSync(
    entry,
    `import createIconSet from '@expo/vector-icons/createIconSet';
export default createIconSet(${JSON.stringify(glyphs)}, 'ionicons', require('./icons.ttf'));\n`,
  );
  return entry;
};
