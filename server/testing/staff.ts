import { adminCalls } from '@recycling/contract/admin';

import { saveOperator } from '../models/admin/staff';
import { Caller } from './caller';
import { freshEmail, type Town } from './people';
import type { TownWithDatabase } from './testCity';

export async function signInStaff(town: Town, email: string): Promise<Caller> {
  const passcode = await town.mailPasscode(email);
  const { token } = await town.visitor.call(adminCalls.signInStaff, { body: { email, passcode } });
  return new Caller(() => town.url, token);
}

export async function signInOperator(town: TownWithDatabase, email = freshEmail()): Promise<Caller> {
  await town.environment.database.write((tx) => saveOperator(tx, email));
  return signInStaff(town, email);
}

/** The cashier of a new partner. */
export async function signInPartner(town: TownWithDatabase, email = freshEmail()): Promise<Caller & { id: string }> {
  const operator = await signInOperator(town);
  const twins = (await operator.call(adminCalls.listPartners)).items.filter(({ name }) => name.startsWith('Bakery'));
  const name = twins.length > 0 ? `Bakery ${twins.length + 1}` : 'Bakery';
  const partner = await operator.call(adminCalls.addPartner, { body: { name, category: '', emails: [email] } });
  return Object.assign(await signInStaff(town, email), partner);
}
