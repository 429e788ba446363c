import type { Position } from '@recycling/contract';

import type { Context } from '../../lib/context';
import { addBinRecords, changeBinRecords } from '../../models/admin/bins';
import { allInOrder, findRecord, nextSortOrder } from '../../models/admin/records';
import { lockBins } from '../../models/binKeys';
import { countProblems } from '../../models/binProblems';
import { bumpBinListVersion } from '../../models/bins';
import { orNotFound, ApiError } from '../../lib/apiError';
import { checkBinPosition } from '../../rules/binPosition';
import { randomReadableCode } from '../../lib/secrets';
import { replaceBinKey, replaceBinKeys } from '../binKeys';
import type { AdminController } from '../shared/controller';
import { wholeList } from '../shared/views';
import { createRetireController, withRecordsLock } from './records';
import { binVersion, recordChanged, requireVersion } from '../shared/versions';
import { managedBinView } from './views';

function requireValidPosition({ settings }: Context, { lat, lon }: Position): void {
  const far = checkBinPosition({ lat, lon }, settings.cityCenter);
  if (!far) return;
  const hint = far.isSwapped ? '. Swapping latitude and longitude would mend it' : '';
  throw new ApiError('bad_request', `lat: the position is ${far.km} km from the centre of the city${hint}`);
}

export const listAllBins: AdminController<'listAllBins'> = async ({ database, clock }) => {
  const problems = await countProblems(database.read);
  return wholeList((await allInOrder(database.read, 'bins')).map((bin) => managedBinView(bin, problems, clock())));
};

export const addBin: AdminController<'addBin'> = (context, { body }) =>
  withRecordsLock(context, async (tx) => {
    const { id = `b-${randomReadableCode(8).toLowerCase()}`, ...fields } = body;
    if (await findRecord(tx, 'bins', id))
      throw new ApiError('id_taken', 'id: another bin has it, perhaps a retired one');
    const bin = { id, sortOrder: await nextSortOrder(tx, 'bins'), fields };
    requireValidPosition(context, fields);
    await addBinRecords(tx, [bin], context.clock());
    return { id };
  });

export const changeBin: AdminController<'changeBin'> = (context, { params, body: { version, ...fields } }) =>
  withRecordsLock(context, async (tx) => {
    requireVersion(version, binVersion(orNotFound(await findRecord(tx, 'bins', params.id), 'bin')));
    requireValidPosition(context, fields);
    await changeBinRecords(tx, [{ id: params.id, fields }], context.clock());
  });

export const retireBin: AdminController<'retireBin'> = createRetireController('bins', bumpBinListVersion);

export const makeBinKey: AdminController<'makeBinKey'> = async ({ database }, { params }) => ({
  key: await replaceBinKey(database, params.id),
});

export const makeBinKeys: AdminController<'makeBinKeys'> = async ({ database }, { body: { binIds, keyless } }) => {
  const keyed = keyless ? await database.write((tx) => lockBins(tx, binIds)) : [];
  if (keyed.some(({ keyHash }) => keyHash !== null)) throw recordChanged();
  return wholeList(await replaceBinKeys(database, binIds));
};
