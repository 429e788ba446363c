import type { Database } from '../database/database';
import { batchSize } from '../models/batches';
import { type KeyHolder, lockBins, saveBinKeys } from '../models/binKeys';
import { ApiError } from '../lib/apiError';
import { digest, randomSecret } from '../lib/secrets';

export type KeyedBin = Omit<KeyHolder, 'keyHash'> & { key: string };

/** Replaces the keys of all these bins atomically. Only hashes are stored, so the keys are shown just once. */
export function replaceBinKeys(database: Database, binIds: string[]): Promise<KeyedBin[]> {
  const ids = [...new Set(binIds)];
  return database.write(async (tx) => {
    const keyed: KeyedBin[] = [];
    for (let start = 0; start < ids.length; start += batchSize) {
      const batch = ids.slice(start, start + batchSize);
      const inService = new Map((await lockBins(tx, batch)).map((bin) => [bin.id, bin]));
      const bins = batch.map((id) => {
        const bin = inService.get(id);
        if (!bin) throw new ApiError('not_found', `No bin in service has the id "${id}".`);
        const key = randomSecret('bin');
        return { ...bin, key, newKeyHash: digest(key) };
      });
      await saveBinKeys(tx, bins);
      keyed.push(...bins.map(({ id, name, address, key }) => ({ id, name, address, key })));
    }
    return keyed;
  });
}

export async function replaceBinKey(database: Database, binId: string): Promise<string> {
  const [{ key }] = (await replaceBinKeys(database, [binId])) as [KeyedBin];
  return key;
}
