import { dayMs, hourMs } from './time';

/** So many hits within a window that opens at the first of them. */
export interface Allowance {
  /** Names the limit to the caller who has passed it. */
  what: string;
  /** Whose hits count together. */
  subject: string[];
  most: number;
  windowMs: number;
}

const scaled = (most: number, factor: number): number => Math.ceil(most * factor);

export function passcodeSendAllowances(email: string, address: string, factor: number): Allowance[] {
  const hourly = (what: string, subject: string[], most: number): Allowance => ({
    what: `passcodes an hour ${what}`,
    subject,
    most: scaled(most, factor),
    windowMs: hourMs,
  });
  return [
    hourly('for this e-mail address from this network', [email, address], 5),
    hourly('for this e-mail address', [email], 20),
    hourly('from this network', [address], 300),
  ];
}

/** No factor loosens these: they are all that makes six digits enough. */
export function wrongPasscodeAllowances(email: string, address: string): Allowance[] {
  return [
    { what: 'wrong passcodes an hour', subject: [email, address], most: 5, windowMs: hourMs },
    { what: 'wrong passcodes a day', subject: [email, address], most: 10, windowMs: dayMs },
    { what: 'wrong passcodes a day for this e-mail address', subject: [email], most: 30, windowMs: dayMs },
  ];
}

export function wrongJoinCodeAllowances(userId: string, factor: number): Allowance[] {
  return [{ what: 'wrong household codes an hour', subject: [userId], most: scaled(10, factor), windowMs: hourMs }];
}

export const codesPerHour = (factor: number): number => scaled(100, factor);
export const codesPerWeek = (limit: number, factor: number): number => scaled(limit, factor);
export const binPostsPerMinute = (factor: number): number => scaled(600, factor);
export const hubConnectionsPerUser = (factor: number): number => scaled(10, factor);
