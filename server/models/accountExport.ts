import { sql } from 'kysely';

import type { Queries } from '../database/database';
import type { UserRow } from '../database/tables';
import { findHousehold } from './households';
import { hashMailbox } from './mailboxes';
import { listMembers } from './users';

type Rows = Record<string, unknown>[];

async function runAll(queries: Record<string, { execute(): Promise<object[]> }>): Promise<Record<string, Rows>> {
  const results: Record<string, Rows> = {};
  for (const [name, query] of Object.entries(queries)) results[name] = (await query.execute()) as Rows;
  return results;
}

// Named columns wherever a table holds a secret, so that none that is added later leaks.
const codeColumns = ['id', 'createdBy', 'category', 'status', 'createdAt', 'expiresAt', 'bagIn', 'printed'] as const;
const voucherColumns = ['id', 'redeemedBy', 'title', 'partner', 'cost', 'issuedAt', 'expiresAt', 'usedAt'] as const;
// Never the note, which may name anyone.
const staffActionColumns = ['at', 'action'] as const;

/** What is linked to the user, in earlier households too. */
export async function recordsOfUser(db: Queries, { id, email }: UserRow): Promise<Record<string, Rows>> {
  return runAll({
    signIns: db.selectFrom('sign_ins').select('lastUsedAt').where('userId', '=', id),
    mailboxRecords: db
      .selectFrom('mailbox_records')
      .select(['kind', 'at'])
      .where('mailboxHash', '=', await hashMailbox(db, email)),
    episodeViews: db.selectFrom('episode_views').select(['episodeId', 'completedAt']).where('userId', '=', id),
    quizAttempts: db
      .selectFrom('quiz_attempts')
      .select(['quizId', 'score', 'total', 'pointsAwarded', 'at'])
      .where('userId', '=', id),
    codesIssued: db.selectFrom('codes').select(codeColumns).where('createdBy', '=', id),
    vouchersBought: db.selectFrom('vouchers').select(voucherColumns).where('redeemedBy', '=', id),
    staffActions: db.selectFrom('staff_actions').select(staffActionColumns).where('userId', '=', id),
  });
}

export async function recordsOfHousehold(db: Queries, id: string): Promise<Record<string, unknown> | undefined> {
  const household = await findHousehold(db, { id });
  if (!household) return undefined;
  const isOurs = sql<boolean>`"householdId" = ${id}`;
  const codeIds = db.selectFrom('codes').select('id').where(isOurs);
  const records = await runAll({
    codes: db.selectFrom('codes').select(codeColumns).where(isOurs),
    scans: db.selectFrom('scans').selectAll().where('codeId', 'in', codeIds),
    disposals: db.selectFrom('disposals').selectAll().where('codeId', 'in', codeIds),
    takeBacks: db.selectFrom('take_backs').selectAll().where('codeId', 'in', codeIds),
    binProblems: db.selectFrom('bin_problems').select(['binId', 'at']).where(isOurs),
    pointEntries: db.selectFrom('point_entries').selectAll().where(isOurs),
    badges: db.selectFrom('household_badges').select(['badgeId', 'earnedAt']).where(isOurs),
    vouchers: db.selectFrom('vouchers').select(voucherColumns).where(isOurs),
    staffActions: db.selectFrom('staff_actions').select(staffActionColumns).where(isOurs).where('userId', 'is', null),
  });
  return { ...household, joinCode: undefined, members: await listMembers(db, { householdId: id }), ...records };
}
