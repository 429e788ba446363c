const resolve = require(require('jest-expo/jest-preset').resolver);

const unusedSentry = require('../unusedSentry');

module.exports = (name, options) => {
  const importer = `${options.basedir.replaceAll('\\', '/')}/`;
  const isUnused = unusedSentry.some(([from, imported]) => from.test(importer) && imported.test(name));
  return isUnused ? require.resolve('./emptyModule') : resolve(name, options);
};
