import {
  type Badge,
  type Bin,
  codeStatusAt,
  type DisposalCode,
  type GuideEntry,
  type Household,
  type LastScan,
  type Member,
  type Page,
  type User,
} from '@recycling/contract';

import type { Context } from '../../lib/context';
import type { Queries } from '../../database/database';
import type { BinRow, GuideRow, HouseholdRow, UserRow } from '../../database/tables';
import { readActiveWeeks } from '../../models/activeWeeks';
import type { HouseholdBadge } from '../../models/badges';
import type { CodeWithDisposal } from '../../models/codes';
import { listMembers } from '../../models/users';
import { binStatusAt, listFullCategories } from '../../rules/binStatus';
import { splitCategories } from '../../rules/categoryList';
import { computeStreak } from '../../rules/streak';
import { spendablePoints } from '../../rules/spending';
import { isoTime, isoTimeOrNull } from '../../rules/time';
import { toIsoWeek } from '../../rules/weeks';

// Maps rows to API responses. Each view lists its fields, so that a new column cannot leak.

const roleOf = (userId: string, household: HouseholdRow | undefined): Member['role'] =>
  household?.ownerId === userId ? 'owner' : 'member';

export function userView(user: UserRow, household: HouseholdRow | undefined): User {
  const { id, email, displayName, householdId, createdAt } = user;
  return { id, email, displayName, householdId, role: roleOf(id, household), createdAt: isoTime(createdAt) };
}

export async function householdView({ clock, settings }: Context, db: Queries, row: HouseholdRow): Promise<Household> {
  const members = await listMembers(db, { householdId: row.id });
  const thisWeek = toIsoWeek(clock(), settings.cityTimeZone);
  const streak = computeStreak((await readActiveWeeks(db, row.id)).keys(), thisWeek);
  return {
    id: row.id,
    name: row.name,
    joinCode: row.joinCode,
    ownerId: row.ownerId,
    points: row.points,
    lifetimePoints: row.lifetimePoints,
    ...spendablePoints(row),
    paused: row.codesPausedAt !== null,
    currentStreakWeeks: streak.currentStreakWeeks,
    bestStreakWeeks: Math.max(row.bestStreakWeeks, streak.bestStreakWeeks),
    lastActiveWeek: streak.lastActiveWeek,
    takenBackAt: isoTimeOrNull(row.takenBackAt),
    createdAt: isoTime(row.createdAt),
    members: members.map(({ id, displayName }) => ({ id, displayName, role: roleOf(id, row) })),
  };
}

export const badgeView = ({ id, name, rule, icon }: HouseholdBadge): Badge => ({ id, name, rule, icon });

function lastScanView(row: CodeWithDisposal): LastScan | null {
  if (row.lastScan !== null) return JSON.parse(row.lastScan) as LastScan;
  if (row.verifiedAt === null || row.status !== 'used') return null;
  return { kind: 'disposal', result: 'ok', binId: row.binId, binName: row.binName, at: isoTime(row.verifiedAt) };
}

export function codeView(row: CodeWithDisposal, badges: HouseholdBadge[], now: number): DisposalCode {
  const code: DisposalCode = {
    id: row.id,
    householdId: row.householdId,
    createdBy: row.createdBy,
    category: row.category,
    token: row.token,
    status: codeStatusAt(row.status, row.expiresAt, now),
    createdAt: isoTime(row.createdAt),
    expiresAt: isoTime(row.expiresAt),
    usedAt: isoTimeOrNull(row.verifiedAt),
    binId: row.binId,
    lastScan: lastScanView(row),
    passedAt: isoTimeOrNull(row.passedAt ?? null),
    bagIn: row.bagIn === 1,
    printed: row.printed === 1,
  };
  if (row.verifiedAt !== null) {
    code.receipt = {
      codeId: row.id,
      category: row.category,
      binId: row.binId,
      binName: row.binName,
      usedAt: isoTime(row.verifiedAt),
      weightGrams: row.weightGrams,
      pointsAwarded: row.pointsAwarded,
      streakBonus: row.streakBonus,
      badges: badges.filter(({ codeId }) => codeId === row.id).map(badgeView),
      ...(row.takenBackAt !== null && { takenBack: true }),
    };
  }
  return code;
}

export function binView(row: BinRow, now: number): Bin {
  const { id, name, address, lat, lon } = row;
  return {
    id,
    name,
    address,
    lat,
    lon,
    categories: splitCategories(row.categories),
    fullCategories: listFullCategories(row),
    status: binStatusAt(row, now),
    updatedAt: isoTime(row.updatedAt),
  };
}

export function guideEntryView({ item, aliases, category, note, language, key }: GuideRow): GuideEntry {
  return { item, aliases: JSON.parse(aliases) as string[], category, note, language, key };
}

export function pageView<Row, Item>({ items, nextCursor }: Page<Row>, view: (row: Row) => Item): Page<Item> {
  return { items: items.map(view), nextCursor };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
