// Makes the app's icon font from the Ionicons that it names: about 25 kB, where the whole font has 390.
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import allGlyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json' with { type: 'json' };
import subsetFont from 'subset-font';

import { iconNames } from '../client/constants/iconNames';

const folder = 'client/assets/icons';
const glyphs = Object.fromEntries(iconNames.map((name) => [name, allGlyphs[name]]));
const whole = await readFile(new URL(import.meta.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf')));
const font = await subsetFont(whole, String.fromCodePoint(...Object.values(glyphs)), { noLayoutClosure: true });

await mkdir(folder, { recursive: true });
await writeFile(`${folder}/font.ttf`, font);
await writeFile(`${folder}/glyphs.json`, JSON.stringify(glyphs));
