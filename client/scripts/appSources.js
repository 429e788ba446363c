/* global __dirname */
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const notTheApp = /^(\..*|node_modules|build|android|ios|native|scripts|testing|.*\.test\.tsx?)$/;

/** @param {string} folder @returns {string[]} */
const sourcesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !notTheApp.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) return sourcesIn(path);
      return /\.tsx?$/.test(path) ? [readFileSync(path, 'utf8')] : [];
    });

/** The text of the app and its contract, from which a build learns what it needs of a library. */
module.exports = () => ['..', '../../contract'].flatMap((folder) => sourcesIn(join(__dirname, folder))).join('\n');
