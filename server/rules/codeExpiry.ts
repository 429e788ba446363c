import { lifetimes } from './lifetimes';

/** Worked out once, at the issue. From then on only the stored `expiresAt` says whether a code is overdue. */
export const codeExpiresAt = (issuedAt: number): number => issuedAt + lifetimes.code;

/** No code issued before this can be active, so a search by issue time may stop here. */
export const earliestActiveIssue = (now: number): number => now - lifetimes.code;
