import { prepared, preparedOne } from '../database/prepared';
import type { DisposalRow } from '../database/tables';

export const addDisposal = prepared((db, disposal: DisposalRow) => db.insertInto('disposals').values(disposal));

export const findDisposal = preparedOne((db, { codeId }: { codeId: string }) =>
  db.selectFrom('disposals').select(['binId', 'scanId']).where('codeId', '=', codeId),
);
