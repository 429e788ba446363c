import { lifetimes } from './lifetimes';
import { dayMs, hourMs } from './time';

/** At most `max` hits in a fixed window that starts at the first hit. */
export interface RateLimit {
  /** Names the limit in the error message. */
  what: string;
  /** Whose hits count together. */
  subject: string[];
  max: number;
  windowMs: number;
}

const scaled = (most: number, factor: number): number => Math.ceil(most * factor);

export function passcodeMailLimits(
  email: string,
  network: string,
  digits: number,
  factor: number,
): { ofNetwork: RateLimit; ofAddress: RateLimit[]; minimum: RateLimit } {
  const hourly = (what: string, subject: string[], most: number): RateLimit => ({
    what: `passcodes an hour ${what}`,
    subject,
    max: scaled(most, factor),
    windowMs: hourMs,
  });
  return {
    ofNetwork: hourly('from this network that lead to no sign-in', [network], 300),
    ofAddress: [
      hourly('for this e-mail address from this network', [email, network], 5),
      hourly('for this e-mail address', [email], 20),
    ],
    // Still allowed to an address that is over its own limits, so that its mailbox always holds a usable passcode.
    minimum: { what: 'passcode at a time', subject: [email, String(digits)], max: 1, windowMs: lifetimes.passcode },
  };
}

// With the limit on wrong passcodes, these two set the odds of a guess. docs/rules.md works them out.
export const maxValidPasscodes = 5;
export const longGuessPauseMs = 100;

/** `factor` does not loosen the per-address limits: they are what makes six digits safe. */
export function wrongPasscodeLimits(email: string, network: string, factor: number): RateLimit[] {
  return [
    {
      what: 'wrong passcodes an hour from this network',
      subject: [network],
      max: scaled(600, factor),
      windowMs: hourMs,
    },
    { what: 'wrong passcodes an hour', subject: [email, network], max: 5, windowMs: hourMs },
    { what: 'wrong passcodes a day for this e-mail address', subject: [email], max: 10, windowMs: dayMs },
  ];
}

export function wrongJoinCodeLimits(userId: string, factor: number): RateLimit[] {
  return [{ what: 'wrong household codes an hour', subject: [userId], max: scaled(10, factor), windowMs: hourMs }];
}

export function quizAttemptLimits(userId: string, factor: number): RateLimit[] {
  return [{ what: 'quiz attempts a day', subject: [userId], max: scaled(200, factor), windowMs: dayMs }];
}

export function exportLimits(userId: string, factor: number): RateLimit[] {
  return [{ what: 'downloads of your data an hour', subject: [userId], max: scaled(10, factor), windowMs: hourMs }];
}

/** Only the first report of a bin in a day counts against `bins`. */
export function binProblemLimits(userId: string, binId: string, factor: number): Record<'sameBin' | 'bins', RateLimit> {
  return {
    sameBin: { what: 'first report of a bin a day', subject: [userId, binId], max: 1, windowMs: dayMs },
    bins: { what: 'reported bins a day', subject: [userId], max: scaled(10, factor), windowMs: dayMs },
  };
}

export const codesPerHour = (factor: number): number => scaled(100, factor);
export const codesPerWeek = (limit: number, factor: number): number => scaled(limit, factor);
export const binPostsPerMinute = (factor: number): number => scaled(600, factor);
export const hubConnectionsPerUser = (factor: number): number => scaled(10, factor);
export const userWritesPerMinute = (factor: number): number => scaled(120, factor);
export const staffWritesPerMinute = (factor: number): number => scaled(600, factor);
export const callsAtOnce = (factor: number): number => scaled(2, factor);
export const callsWaiting = (factor: number): number => scaled(1000, factor);
