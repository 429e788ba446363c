import type {
  BinStatus,
  Category,
  CodeStatus,
  Departure,
  Language,
  PointReason,
  ScanResult,
} from '@recycling/contract';
import type { StaffAction } from '@recycling/contract/admin';

// Times are milliseconds since 1970, and lists are text: the types that SQLite and PostgreSQL both return unchanged.

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  householdId: string | null;
  /** Why `householdId` became null. */
  departure?: Departure | null;
  createdAt: number;
}

export interface HouseholdRow {
  id: string;
  name: string;
  joinCode: string;
  ownerId: string;
  points: number;
  lifetimePoints: number;
  /** What its bags have earned, bonuses included, less all that was taken back, whatever the balance was. */
  bagPoints: number;
  bestStreakWeeks: number;
  /** The latest week with a bag, as of the last time that the streak was worked out. */
  lastActiveWeek: string | null;
  disposalCount: number;
  /** The categories disposed of so far, joined by commas. */
  categoriesSeen: string;
  /** The months with a counted bag, in order, each followed by a comma: `2026-11,2027-01,`. */
  activeMonths: string;
  takenBackAt: number | null;
  codesPausedAt: number | null;
  /** 1 while it is paused because its creator owned another paused household. */
  startedPaused: number;
  /** When it last issued a code that brought it near the weekly limit. */
  nearLimitAt: number | null;
  createdAt: number;
}

export interface CodeRow {
  id: string;
  householdId: string;
  createdBy: string | null;
  category: Category;
  token: string;
  /** An overdue code may still say `active` here: read it through `codeStatusAt`. */
  status: CodeStatus;
  createdAt: number;
  expiresAt: number;
  /** A `LastScan` as JSON. Null if there was none, or if it was the one that used the code. */
  lastScan: string | null;
  /** For the household's phones only. A bag is dated from the scan log, which no member can change. */
  passedAt?: number | null;
  /** 0 or 1, like `printed`. */
  bagIn?: number;
  printed?: number;
}

export interface DisposalRow {
  /** A disposal's id is that of its code, which is why a code cannot have two. */
  codeId: string;
  householdId: string;
  binId: string;
  category: Category;
  weightGrams: number | null;
  pointsAwarded: number;
  /** The whole streak bonus that this bag earned. For a late bag, it may cover several weeks. */
  streakBonus: number;
  scanId: string | null;
  /** The ISO week that it counted towards. */
  week: string;
  /** When the bag went in. For a late report, that is earlier than the report's arrival. */
  verifiedAt: number;
}

interface TakeBackRow {
  codeId: string;
  /** As much of the bag's points and `bonus` as the balance held. */
  points: number;
  /** The streak bonuses that went with it, if it was the last bag of its week. */
  bonus: number;
  /** 1 for take-backs made by release 0.2.0, whose bags still count for the streak. */
  fillsWeek: number;
  at: number;
}

/**
 * Records that a mailbox issued a code for a household, or stopped owning a paused one. It is kept for a while after
 * either is deleted.
 */
export interface MailboxRecordRow {
  id: string;
  mailboxHash: string;
  kind: 'codes' | 'paused';
  householdId: string | null;
  at: number;
}

export interface PointEntryRow {
  id: string;
  householdId: string;
  delta: number;
  reason: PointReason;
  refId: string;
  at: number;
}

export interface BinRow {
  id: string;
  sortOrder: number;
  name: string;
  address: string;
  lat: number;
  lon: number;
  /** Joined by commas. */
  categories: string;
  status: BinStatus;
  /** A `Fill` as JSON. */
  fill: string;
  keyHash: string | null;
  /** 1 from when a key is made until the bin first calls with it. */
  isKeyUnused: number;
  /** When a replaced key was last tried, before the bin first used its new one. */
  keyRefusedAt: number | null;
  /** When a replaced key was last tried, after the bin first used its new one. */
  oldKeyTriedAt: number | null;
  /** Null until the first heartbeat. */
  lastSeenAt: number | null;
  silentAfterMs: number;
  batteryPercent: number | null;
  firmware: string | null;
  fault: string | null;
  /** When it last confirmed a service code. */
  testedAt: number | null;
  retiredAt: number | null;
  updatedAt: number;
}

export interface ScanRow {
  id: string;
  at: number;
  binId: string;
  kind: 'check' | 'disposal';
  result: ScanResult | 'unknown_token';
  codeId: string | null;
  /** For a disposal of a known code, like `weightGrams`. Release 0.1.0 kept neither. */
  bagAt: number | null;
  weightGrams: number | null;
}

export interface CityStatsRow {
  week: string;
  households: number;
  avgDisposals: number;
  p33: number;
  p66: number;
  computedAt: number;
}

export interface GuideRow {
  id: string;
  sortOrder: number;
  item: string;
  /** A JSON array. */
  aliases: string;
  category: Category | null;
  note: string;
  language: Language;
  /** Shared by the same item's entries in other languages, or empty. */
  key: string;
}

/** A record as it was last imported. It outlives the record, so that a re-import does not undo a deletion. */
export interface ImportedRecordRow {
  kind: string;
  id: string;
  /** Matches the record to a file's row that has no id. */
  identity: string;
  /** The fields that files have given, as JSON. */
  stated: string;
}

export interface EpisodeRow {
  id: string;
  sortOrder: number;
  /** JSON, as are `slides` and `questions`. Each text in them is a `Translated`. */
  title: string;
  durationMin: number;
  slides: string;
  quizId: string;
  questions: string;
  retiredAt: number | null;
}

export interface QuizAttemptRow {
  id: string;
  userId: string | null;
  householdId: string | null;
  quizId: string;
  score: number;
  total: number;
  pointsAwarded: number;
  at: number;
}

export interface RewardRow {
  id: string;
  partnerId: string;
  title: string;
  /** See `rules/titles.ts`. */
  titles?: string | null;
  cost: number;
  stock: number;
  /** How often staff have changed the stock, which tells their changes from purchases. It starts at 0. */
  stockShifts?: number;
  validDays: number;
  perHousehold?: number | null;
  retiredAt: number | null;
  createdAt: number;
}

export interface VoucherRow {
  id: string;
  rewardId: string;
  partnerId: string;
  householdId: string;
  redeemedBy: string | null;
  code: string;
  /** As it was at the purchase, like `partner` and `cost`. */
  title: string;
  titles?: string | null;
  partner: string;
  cost: number;
  issuedAt: number;
  expiresAt: number;
  usedAt: number | null;
}

export interface StaffActionRow {
  id: string;
  at: number;
  householdId: string | null;
  /** The user whom it concerns. The row is deleted with them. */
  userId: string | null;
  /** The operator's address. */
  operator: string;
  action: StaffAction;
  note: string;
  /** A code, voucher or bin. */
  subjectId: string | null;
}

/** What one bin took on one day of the city, less take-backs. Deleted households' bags stay in it. */
export type BagTotalsRow = { day: string; binId: string } & Record<`${Category}${'Bags' | 'Grams'}`, number>;

export interface Tables {
  users: UserRow;
  sign_ins: { tokenHash: string; userId: string; lastUsedAt: number };
  passcodes: {
    id: string;
    emailHash: string;
    passcodeHash: string;
    expiresAt: number;
    /** The key of the network's rate limit, whose hit is refunded on sign-in. */
    networkKey: string | null;
    /** Set once it is used: the session that it created, which only a retry of the same request may replace. */
    tokenHash: string | null;
  };
  /** One row: the time that pruning treats as now. See `pruningTime`. */
  pruning_clock: { at: number };
  rate_windows: { key: string; hits: number; endsAt: number };
  idempotency_keys: {
    keyHash: string;
    /** Null for staff. */
    householdId: string | null;
    requestHash: string | null;
    /** JSON, encrypted with the `Idempotency-Key`. */
    result: Uint8Array | null;
    /** Releases up to 0.2.0 stored only this for a resident's call, so such a key matches any request body. */
    recordId: string | null;
    createdAt: number;
  };
  households: HouseholdRow;
  codes: CodeRow;
  disposals: DisposalRow;
  point_entries: PointEntryRow;
  /** The ISO weeks in which a household has a bag, and the streak bonus that each has been paid. */
  active_weeks: { householdId: string; week: string; bonus: number };
  take_backs: TakeBackRow;
  mailbox_records: MailboxRecordRow;
  dismissed_bags: { codeId: string };
  bag_totals: BagTotalsRow;
  deleted_bags: { day: string; binId: string; category: Category; bags: number; grams: number };
  deleted_vouchers: { day: string; partnerId: string; issued: number; used: number };
  badges: { id: string; sortOrder: number; name: string; rule: string; icon: string };
  household_badges: { householdId: string; badgeId: string; codeId: string; earnedAt: number };
  bins: BinRow;
  replaced_bin_keys: { keyHash: string; binId: string };
  /** Each household's latest report that a bin did not work. Cleared when the bin next works. */
  bin_problems: { binId: string; householdId: string; at: number };
  service_codes: { tokenHash: string; category: Category; createdAt: number; expiresAt: number };
  scans: ScanRow;
  city_stats: CityStatsRow;
  guide_entries: GuideRow;
  episodes: EpisodeRow;
  episode_views: { userId: string; episodeId: string; completedAt: number };
  quiz_attempts: QuizAttemptRow;
  partners: { id: string; name: string; category: string; address?: string; retiredAt: number | null };
  rewards: RewardRow;
  vouchers: VoucherRow;
  operators: { email: string };
  partner_addresses: { email: string; partnerId: string };
  staff_actions: StaffActionRow;
  /** The search index: one row for each normalised word of a household's name, with all of the name's words. */
  household_words: { word: string; householdId: string; words: string };
  staff_sign_ins: { tokenHash: string; email: string; createdAt: number; lastUsedAt: number };
  /** A picture's id is the hash of its bytes. */
  pictures: { id: string; type: string; bytes: Uint8Array };
  imports: { kind: string; revision: string };
  imported_records: ImportedRecordRow;
  /** A value that changes whenever the named list does. */
  revisions: { name: string; value: string };
}
