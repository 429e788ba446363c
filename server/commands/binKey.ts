import { readSettings } from '../config/settings';
import { replaceBinKey } from '../controllers/binKeys';
import { openExistingDatabase } from '../database/open';
import { usingDatabase } from './terminal';

export async function printNewBinKey(binId: string): Promise<void> {
  const opening = openExistingDatabase(readSettings().databaseUrl);
  console.log(await usingDatabase(opening, (database) => replaceBinKey(database, binId)));
}
