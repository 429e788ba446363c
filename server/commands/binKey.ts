import { stringify } from 'csv-stringify/sync';

import { loadSettings } from '../config/settingsFile';
import { replaceBinKey, replaceBinKeys } from '../controllers/binKeys';
import { openExistingDatabase } from '../database/open';
import { keylessBinIds } from '../models/binKeys';
import { tell, usingDatabase } from './terminal';

export async function printNewBinKey(binId: string): Promise<void> {
  const opening = openExistingDatabase(loadSettings().databaseUrl);
  console.log(await usingDatabase(opening, (database) => replaceBinKey(database, binId)));
}

export async function printNewBinKeys(named: string[]): Promise<void> {
  const bins = await usingDatabase(openExistingDatabase(loadSettings().databaseUrl), async (database) =>
    replaceBinKeys(database, named.length > 0 ? named : await keylessBinIds(database.read)),
  );
  const columns = ['id', 'name', 'address', 'key'];
  process.stdout.write(stringify(bins, { columns, header: true, escape_formulas: true }));
  tell(bins.length > 0 ? `Keys made: ${bins.length}. They cannot be shown again.` : 'Every bin in service has a key.');
}
