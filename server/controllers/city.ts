import { guideEntries } from '../models/guide';
import { probeDatabase } from '../models/health';
import { ApiError } from '../lib/apiError';
import type { Controller } from './shared/controller';
import { guideEntryView, wholeList } from './shared/views';

export const readHealth: Controller<'readHealth'> = async ({ database }) => {
  await probeDatabase(database.read);
  if (database.isCorrupt()) throw new ApiError('unavailable', 'The database is damaged. Restore a backup.');
  return { status: 'ok' };
};

export const readCity: Controller<'readCity'> = async ({ settings }) => ({
  center: settings.cityCenter,
  timeZone: settings.cityTimeZone,
  contact: settings.contact,
  mapTiles: settings.mapTiles,
});

export const listGuide: Controller<'listGuide'> = async ({ database }) =>
  wholeList((await guideEntries(database.read)).map(guideEntryView));
