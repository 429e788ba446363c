import { limits } from '@recycling/contract';

import type { Context } from '../context';
import type { Queries } from '../database/database';
import { passcodeMail } from '../mail/passcodeMail';
import { addPasscode, spendPasscode } from '../models/passcodes';
import { Refusal } from '../refusal';
import { passcodeSendAllowances, wrongPasscodeAllowances } from '../rules/allowances';
import { lifetimes } from '../rules/lifetimes';
import { digest, newId, randomDigits } from '../secrets';
import { refundAllowances, spendAllowances } from './shared/allowances';
import type { Controller } from './shared/controller';

export const requestPasscode: Controller<'requestPasscode'> = async (
  context,
  { body: { email }, caller, language },
) => {
  const { database, clock, settings, mailer, log } = context;
  const allowances = passcodeSendAllowances(email, caller.networkAddress, settings.rateLimitFactor);
  await database.write((tx) => spendAllowances(tx, allowances, clock()));

  const passcode = randomDigits(limits.passcodeDigits);
  try {
    await mailer.send(email, passcodeMail(passcode, language));
  } catch (error) {
    // The mail server's own words may quote the address.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    log.error({ code, responseCode }, 'The mail server did not take a passcode');
    await database.write((tx) => refundAllowances(tx, allowances));
    throw new Refusal('mail_unavailable', 'The passcode could not be mailed. Try again.');
  }

  // Stored once it is on its way, so that a failed mail pushes out no passcode that did arrive.
  await database.write((tx) =>
    addPasscode(tx, {
      id: newId(),
      emailHash: digest(email),
      passcodeHash: digest(email, passcode),
      expiresAt: clock() + lifetimes.passcode,
    }),
  );
};

/** Uses a right passcode up and runs `admit` in the same transaction. A wrong one is counted, then refused. */
export async function withPasscode<Admission extends object>(
  { database, clock }: Context,
  { email, passcode, networkAddress }: { email: string; passcode: string; networkAddress: string },
  admit: (tx: Queries) => Promise<Admission>,
): Promise<Admission> {
  const allowances = wrongPasscodeAllowances(email, networkAddress);
  const admission = await database.write(async (tx) => {
    // Counted before it is judged, so that guesses sent at once cannot outrun the limit.
    await spendAllowances(tx, allowances, clock());
    if (!(await spendPasscode(tx, digest(email), digest(email, passcode), clock()))) return undefined;
    await refundAllowances(tx, allowances);
    return admit(tx);
  });
  if (!admission) throw new Refusal('invalid_passcode', 'The passcode is wrong or has expired.');
  return admission;
}
