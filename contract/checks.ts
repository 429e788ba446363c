import * as z from 'zod';

/** What `/health/checks`, `doctor` and the dashboard all look at. */
export const checkNames = ['database', 'mail', 'backup', 'disk'] as const;
export type CheckName = (typeof checkNames)[number];

export const failingChecksSchema = z.array(z.enum(checkNames));
