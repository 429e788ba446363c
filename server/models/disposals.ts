import { prepared, preparedOne } from '../database/prepared';
import type { DisposalRow } from '../database/tables';

export const addDisposal = prepared((db, disposal: DisposalRow) => db.insertInto('disposals').values(disposal));

export const findDisposal = preparedOne((db, { codeId }: { codeId: string }) =>
  db.selectFrom('disposals').select(['binId', 'scanId']).where('codeId', '=', codeId),
);

export const disposalsByWeek = prepared((db, { householdId, after }: { householdId: string; after: number }) =>
  db
    .selectFrom('disposals')
    .select((eb) => ['week', eb.fn.countAll<number>().as('disposals')])
    .where('householdId', '=', householdId)
    .where('verifiedAt', '>', after)
    .groupBy('week'),
);
