import { emailSchema } from '@recycling/contract';

import { openCityDatabase } from '../service/cityDatabase';
import { loadSettings } from '../config/settingsFile';
import { openExistingDatabase } from '../database/open';
import { allOperators, eraseOperator, saveOperator } from '../models/admin/staff';
import { tell, usingDatabase } from './terminal';

function parseAddress(typed: string): string {
  const { data } = emailSchema.safeParse(typed);
  if (!data) throw new Error(`"${typed}" is not an e-mail address.`);
  return data;
}

export async function addOperator(typed: string): Promise<void> {
  const email = parseAddress(typed);
  await usingDatabase(openCityDatabase(loadSettings().databaseUrl, tell), (database) =>
    database.write((tx) => saveOperator(tx, email)),
  );
  console.log(`${email} can sign in at /admin/.`);
}

export async function removeOperator(typed: string): Promise<void> {
  const email = parseAddress(typed);
  const wasOperator = await usingDatabase(openExistingDatabase(loadSettings().databaseUrl), (database) =>
    database.write((tx) => eraseOperator(tx, email)),
  );
  if (!wasOperator) throw new Error(`${email} is not an operator.`);
  console.log(`${email} is no longer an operator, and is signed out.`);
}

export async function listOperators(): Promise<void> {
  const opening = openExistingDatabase(loadSettings().databaseUrl);
  for (const { email } of await usingDatabase(opening, ({ read }) => allOperators(read))) console.log(email);
}
