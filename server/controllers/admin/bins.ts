import type { Position } from '@recycling/contract';

import type { Context } from '../../context';
import { addBinRecords, changeBinRecords } from '../../models/admin/bins';
import { allInOrder, findRecord, nextSortOrder } from '../../models/admin/records';
import { lockBins } from '../../models/binKeys';
import { reviseBinList } from '../../models/bins';
import { found, Refusal } from '../../refusal';
import { misplacement } from '../../rules/binPosition';
import { randomReadableCode } from '../../secrets';
import { replaceBinKey, replaceBinKeys } from '../binKeys';
import type { AdminController } from '../shared/controller';
import { wholeList } from '../shared/views';
import { retiring, saveForm } from './records';
import { binVersion, recordChanged, requireVersion } from './versions';
import { managedBinView } from './views';

function requireSoundPosition({ settings }: Context, { lat, lon }: Position): void {
  const far = misplacement({ lat, lon }, settings.cityCenter);
  if (!far) return;
  const hint = far.isSwapped ? '. Swapping latitude and longitude would mend it' : '';
  throw new Refusal('bad_request', `lat: the position is ${far.km} km from the centre of the city${hint}`);
}

export const listAllBins: AdminController<'listAllBins'> = async ({ database, clock }) =>
  wholeList((await allInOrder(database.read, 'bins')).map((bin) => managedBinView(bin, clock())));

export const addBin: AdminController<'addBin'> = (context, { body }) =>
  saveForm(context, async (tx) => {
    const { id = `b-${randomReadableCode(8).toLowerCase()}`, ...fields } = body;
    if (await findRecord(tx, 'bins', id))
      throw new Refusal('id_taken', 'id: another bin has it, perhaps a retired one');
    const bin = { id, sortOrder: await nextSortOrder(tx, 'bins'), fields };
    requireSoundPosition(context, fields);
    await addBinRecords(tx, [bin], context.clock());
    return { id };
  });

export const changeBin: AdminController<'changeBin'> = (context, { params, body: { version, ...fields } }) =>
  saveForm(context, async (tx) => {
    requireVersion(version, binVersion(found(await findRecord(tx, 'bins', params.id), 'bin')));
    requireSoundPosition(context, fields);
    await changeBinRecords(tx, [{ id: params.id, fields }], context.clock());
  });

export const retireBin: AdminController<'retireBin'> = retiring('bins', reviseBinList);

export const makeBinKey: AdminController<'makeBinKey'> = async ({ database }, { params }) => ({
  key: await replaceBinKey(database, params.id),
});

export const makeBinKeys: AdminController<'makeBinKeys'> = async ({ database }, { body: { binIds, keyless } }) => {
  const keyed = keyless ? await database.write((tx) => lockBins(tx, binIds)) : [];
  if (keyed.some(({ keyHash }) => keyHash !== null)) throw recordChanged();
  return wholeList(await replaceBinKeys(database, binIds));
};
