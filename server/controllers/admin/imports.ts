import { importers } from '../../imports/importers';
import type { AdminController } from '../shared/controller';

export const importFile: AdminController<'importFile'> = async (
  { database, clock, settings },
  { query, body, language },
) => {
  const { kind, apply, columns = '', ...rest } = query;
  const options = { ...rest, columns: columns.split('\n').filter((line) => line.trim()) };
  const file = await importers[kind]({ bytes: body, options, locale: language }, settings);
  return (await (apply ? file.apply(database, clock()) : file.preview(database))).report;
};
