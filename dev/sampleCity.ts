import { type BinStatus, categories, type Category } from '@recycling/contract';

import type { Context } from '../server/lib/context';
import { replaceBinKeys } from '../server/controllers/binKeys';
import { importers } from '../server/imports/importers';
import { saveOperator } from '../server/models/admin/staff';
import { keylessBinIds } from '../server/models/binKeys';
import { addBins, binsInService } from '../server/models/bins';
import { joinCategories } from '../server/rules/categoryList';

const everything = [...categories];

/** No such bins exist. Each is a neighbourhood, an address, degrees north and east of the centre, and what it takes. */
const sampleBins: [string, string, number, number, Category[], BinStatus?][] = [
  ['Centar', 'Kralja Petra I Oslobodioca 1', 0, 0, everything],
  ['Pećani', 'Pećani 12', 0.0043, -0.011, ['plastic', 'paper']],
  ['Stari grad', 'Stari grad 3', -0.0062, -0.0085, ['glass']],
  ['Kozarska', 'Kozarska 40', 0.0008, 0.012, ['plastic', 'metal']],
  ['Urije', 'Urije 25', 0.0135, 0.006, everything],
  ['Raškovac', 'Raškovac 8', 0.0016, -0.0185, ['paper'], 'full'],
  ['Tukovi', 'Tukovi 17', -0.0145, -0.017, ['plastic', 'glass', 'metal']],
  ['Željeznička stanica', 'Svetosavska 2', 0.0047, 0.0012, everything],
  ['Puharska', 'Puharska 31', 0.0172, -0.0042, ['plastic', 'paper', 'glass'], 'offline'],
  ['Čirkin Polje', 'Čirkin Polje 5', 0.0058, 0.0255, ['glass', 'metal']],
  ['Gradski park', 'Vuka Karadžića 6', -0.0012, -0.0028, ['plastic']],
  ['Pijaca', 'Majora Milana Tepića 9', -0.0021, 0.0031, ['paper', 'metal']],
];

const sampleRewards = `id,partner,title en,title sr,cost,stock,validDays
r1,Pretend Bakery (made up),A fresh loaf of bread,Vekna svježeg hljeba,20,50,14
r2,Café Imaginary (made up),A coffee of your choice,Kafa po izboru,30,40,14
r3,Make-Believe Garden Centre (made up),Three herb seedlings,Tri sadnice začinskog bilja,60,25,30
r4,Daydream Cinema (made up),A cinema ticket,Ulaznica za bioskop,100,10,60
r5,Storybook Bike Shop (made up),A bicycle check-up,Pregled bicikla,150,3,90
r6,Pretend Bakery (made up),A reusable bread bag,Platnena vrećica za hljeb,40,0,30`;

export async function addSampleCity(context: Context): Promise<void> {
  await addSampleBins(context);
  // With no key a bin reads as offline. The stand-in bin makes its own when it needs one.
  await replaceBinKeys(context.database, await keylessBinIds(context.database.read));
  await context.database.write((tx) => saveOperator(tx, 'operator@example.org'));
  const rewards = await importers.rewards({ bytes: Buffer.from(sampleRewards), options: {} });
  await rewards.applyIfFirst(context.database, context.clock());
}

async function addSampleBins({ database, clock, settings }: Context): Promise<void> {
  if ((await binsInService(database.read)).length > 0) return;
  const { lat, lon } = settings.cityCenter;
  const bins = sampleBins.map(([place, address, north, east, categories, status = 'online'], index) => ({
    id: `b${index + 1}`,
    sortOrder: index,
    name: `${place} (made up)`,
    address,
    lat: Number((lat + north).toFixed(5)),
    lon: Number((lon + east).toFixed(5)),
    categories: joinCategories(categories),
    status,
    updatedAt: clock(),
  }));
  await database.write((tx) => addBins(tx, bins));
}
