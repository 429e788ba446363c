import { importers } from '../../imports/importers';
import { namedColumns } from '../../imports/namedColumns';
import type { AdminController } from '../shared/controller';

export const importFile: AdminController<'importFile'> = async ({ database, clock, settings }, { query, body }) => {
  const { kind, apply, columns = '', ...rest } = query;
  const options = { ...rest, columns: namedColumns(columns.split('\n').filter((line) => line.trim())) };
  const file = await importers[kind]({ bytes: body, options }, settings);
  return (await (apply ? file.apply(database, clock()) : file.preview(database))).report;
};
