import { lifetimes } from './lifetimes';

/** Worked out once, at the issue. From then on only the stored `expiresAt` says whether a code is overdue. */
export const codeExpiresAt = (issuedAt: number): number => issuedAt + lifetimes.code;

/** No older code can be active, so a search by the time of issue may stop here. */
export const earliestActiveIssue = (now: number): number => now - lifetimes.code;
