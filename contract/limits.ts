/** The numbers that the server enforces and the app explains. */
export const limits = {
  activeCodes: 5,
  codeLifetimeHours: 72,
  /** The length of the rolling window for a reward's `perHousehold`. */
  rewardLimitDays: 30,
  /** How long after a code's expiry a bin may still report a bag that went in before it. */
  lateReportDays: 14,
  members: 10,
  /** How many households one mailbox may issue codes for in any `mailboxDays`. */
  householdsPerMailbox: 2,
  /** How long the hash of a mailbox is kept, for that limit and for a pause that follows its owner. */
  mailboxDays: 30,
  passcodeDigits: 6,
  /** Mailed while too many wrong passcodes have been tried. */
  longPasscodeDigits: 12,
  passcodeMinutes: 10,
  tokenDigits: 32,
  /** The first digits of a token, by which the city finds a code in its scan log. */
  referenceDigits: 8,
  joinCodeLength: 8,
  defaultPageSize: 50,
  maxPageSize: 200,
} as const;

export const pointsPerDisposal = 10;

/** A household may spend this many times what its bags have earned. */
export const spendingFactor = 2;
