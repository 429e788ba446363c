import type { Account, Category, DisposalCode, Page, Receipt } from '@recycling/contract';

const createdAt = '2027-01-04T10:00:00.000Z';

export const account: Account = {
  user: { id: 'u1', email: 'ana@example.org', displayName: 'ana', householdId: 'h1', role: 'owner', createdAt },
  household: {
    id: 'h1',
    name: 'Kovač home',
    joinCode: 'K7MP2XQ9',
    ownerId: 'u1',
    points: 21,
    lifetimePoints: 21,
    paused: false,
    currentStreakWeeks: 1,
    bestStreakWeeks: 1,
    lastActiveWeek: '2026-W40',
    createdAt,
    members: [{ id: 'u1', displayName: 'ana', role: 'owner' }],
  },
};

/** A code that was issued just now. */
export function activeCode(category: Category): DisposalCode {
  const now = Date.now();
  return {
    id: `code-${category}`,
    householdId: 'h1',
    createdBy: 'u1',
    category,
    token: '48213907561204983376502198437765',
    status: 'active',
    createdAt: new Date(now).toISOString(),
    expiresAt: new Date(now + 72 * 3_600_000).toISOString(),
    usedAt: null,
    binId: null,
    lastScan: null,
    passedAt: null,
    bagIn: false,
    printed: false,
  };
}

export function receiptFor({ id, category }: DisposalCode): Receipt {
  return {
    codeId: id,
    category,
    binId: 'b1',
    binName: 'Centar',
    usedAt: new Date().toISOString(),
    weightGrams: null,
    pointsAwarded: 10,
    streakBonus: 0,
    badges: [{ id: 'night-owl', name: 'Night owl', rule: 'disposals>=3', icon: 'no-such-icon' }],
  };
}

export const pageOf = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
