// Renders drawings/slides/CATEGORY-NAME.svg to content/pictures. They ship as PNG because React Native shows no SVG.
import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { type Category, categorySchema, categoryTones, palette, tones } from '@recycling/contract';
import sharp from 'sharp';

/** Between each category's ink and its tint. */
const midTones: Record<Category, { bright: string; soft: string }> = {
  plastic: { bright: '#F59E0B', soft: '#FCD34D' },
  paper: { bright: '#60A5FA', soft: '#A8CEFD' },
  glass: { bright: '#2DD4BF', soft: '#7CEBD9' },
  metal: { bright: '#A78BFA', soft: '#CFC4FD' },
};

function styleFor(category: Category): string {
  const { ink, tint } = categoryTones[category];
  const { bright, soft } = midTones[category];
  return `<style>
    .ink { fill: ${ink} } .pale { fill: ${tint} }
    .bright { fill: ${bright} } .soft { fill: ${soft} } .halo { fill: ${soft}; opacity: 0.4 }
    .white { fill: ${palette.card} } .good { fill: ${palette.green} } .danger { fill: ${tones.danger.ink} }
    .line, .chalk { fill: none; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round }
    .line { stroke: ${ink} } .chalk { stroke: ${palette.card} } .thin { stroke-width: 3 }
  </style>`;
}

const things = await readFile('drawings/things.svg', 'utf8');
for (const file of await readdir('drawings/slides')) {
  const category = categorySchema.parse(file.split('-')[0]);
  const scene = await readFile(`drawings/slides/${file}`, 'utf8');
  await sharp(Buffer.from(scene.replace('</svg>', `${styleFor(category)}${things}</svg>`)))
    .resize(960, 720)
    .flatten({ background: categoryTones[category].tint })
    .png({ palette: true, dither: 0 })
    .toFile(`content/pictures/${basename(file, '.svg')}.png`);
}
