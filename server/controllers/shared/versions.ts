import type { BinRow, EpisodeRow, GuideRow, RewardRow, Tables } from '../../database/tables';
import { ApiError } from '../../lib/apiError';
import { digest } from '../../lib/secrets';

// A version is a hash of the fields that a record's form can change, so an import changes it too. Fields that change by
// themselves are left out: a bin's status, and the stock that purchases use up.

const hashVersion = (...fields: unknown[]): string => digest(JSON.stringify(fields)).slice(0, 16);

export const binVersion = ({ name, address, lat, lon, categories }: BinRow): string =>
  hashVersion(name, address, lat, lon, categories);

export const partnerVersion = ({ name, category, address }: Tables['partners'], emails: string[]): string =>
  hashVersion(name, category, address, emails);

/** A form also sets the stock and the limit, which are not among the terms that a buyer agrees to. */
export function rewardVersion(row: RewardRow, reader: 'buyer' | 'form'): string {
  const offer = [row.partnerId, row.title, row.titles, row.cost];
  return reader === 'buyer'
    ? hashVersion(...offer, row.validDays).slice(0, 12)
    : hashVersion(...offer, row.stockShifts, row.validDays, row.perHousehold);
}

export const episodeVersion = ({ title, durationMin, slides, questions }: EpisodeRow): string =>
  hashVersion(title, durationMin, slides, questions);

export const guideEntryVersion = ({ id, sortOrder, ...fields }: GuideRow): string => hashVersion(fields);

export const recordChanged = (): ApiError => new ApiError('record_changed', 'This has changed since it was read.');

/** A caller that names no version overwrites whatever is there. */
export function requireVersion(seen: string | undefined, current: string): void {
  if (seen !== undefined && seen !== current) throw recordChanged();
}

/**
 * For an action that is already done. A new idempotency key means that this is not a retry: a colleague was first, and
 * the caller must be told that their note was not saved.
 */
export function refuseUnlessRepeat({ idempotencyKey }: { caller: object; idempotencyKey?: string }): void {
  if (idempotencyKey) throw recordChanged();
}
