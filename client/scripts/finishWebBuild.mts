import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

import { localeInfo, locales, palette, textsIn } from '@recycling/contract';
import sharp from 'sharp';
import { minify } from 'terser';

import { texts } from '../locales/texts.js';

const iconSides = [192, 512];

/** A manifest for each locale, so that the home screen has the app's name as its user reads it. */
async function makeInstallable(folder: string): Promise<void> {
  const icons = [];
  for (const side of iconSides) {
    const src = `icon-${side}.png`;
    await sharp('assets/icon.png').resize(side).png({ palette: true, colours: 32 }).toFile(join(folder, src));
    icons.push(
      ...['any', 'maskable'].map((purpose) => ({ src, sizes: `${side}x${side}`, type: 'image/png', purpose })),
    );
  }
  for (const locale of locales) {
    const { common, system } = textsIn(texts, locale);
    const manifest = {
      id: '/app/',
      start_url: '/app/',
      scope: '/app/',
      name: common.appName,
      short_name: system.shortName,
      lang: localeInfo[locale].tag,
      display: 'standalone',
      background_color: palette.green,
      theme_color: palette.green,
      icons,
    };
    await writeFile(join(folder, `${manifest.lang}.webmanifest`), JSON.stringify(manifest));
  }
}

async function rewrite(file: string, change: (text: string) => string | Promise<string>): Promise<void> {
  await writeFile(file, await change(await readFile(file, 'utf8')));
}

/** Adds to Expo's export what makes it install, start offline and come quickly. */
export async function finishWebBuild(folder: string): Promise<void> {
  // Its pictures are left out: they belong to the navigator's own header, which the app does not show.
  const files = (await readdir(folder, { recursive: true }))
    .filter((file) => /\.(js|css|ttf)$/.test(file) && file !== 'serviceWorker.js')
    .map((file) => file.replaceAll(sep, '/'));
  await rewrite(join(folder, 'serviceWorker.js'), (code) => `self.buildFiles = ${JSON.stringify(files)};\n${code}`);

  // Or the icons would be asked for only once the app has drawn.
  const fonts = files
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => `<link rel="preload" href="/app/${file}" as="font" crossorigin>`);
  await rewrite(join(folder, 'index.html'), (page) => page.replace('</head>', `${fonts.join('')}</head>`));

  // Metro minifies each module alone. A second pass over the whole file takes 4% off its compressed size.
  // A browser decodes a script of pure ASCII in half the time.
  for (const file of files.filter((name) => /^_expo.*\.js$/.test(name))) {
    await rewrite(
      join(folder, file),
      async (code) => (await minify(code, { ecma: 2020, compress: { passes: 2 }, format: { ascii_only: true } })).code!,
    );
  }

  const compressible = files.map((file) => join(folder, file));
  await Promise.all([
    makeInstallable(folder),
    ...compressible.map(async (file) => writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)))),
  ]);
}
