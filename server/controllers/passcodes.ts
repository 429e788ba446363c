import { limits } from '@recycling/contract';

import { passcodeMail } from '../mail/passcodeMail';
import { findRoles } from '../models/admin/staff';
import { addPasscode, erasePasscodes } from '../models/passcodes';
import { ApiError } from '../lib/apiError';
import { passcodeMailLimits, wrongPasscodeLimits } from '../rules/rateLimits';
import { lifetimes } from '../rules/lifetimes';
import { digest, newId, randomDigits } from '../lib/secrets';
import { countHits, checkRateLimits, rateLimitKey, refundRateLimits } from './shared/rateLimits';
import type { Controller } from './shared/controller';

export const requestPasscode: Controller<'requestPasscode'> = async (
  { database, clock, settings, mailer },
  { body: { email }, caller: { network, release }, language },
) => {
  const now = clock();
  const factor = settings.rateLimitFactor;
  const isGuessed = await checkRateLimits(database.read, wrongPasscodeLimits(email, network, factor), now);
  const digits = isGuessed ? limits.longPasscodeDigits : limits.passcodeDigits;
  // A separate limit, so that residents on the office's network cannot use up the staff's passcode mails.
  const pool = (await findRoles(database.read, email)) ? `${network} staff` : network;
  const { ofNetwork, ofAddress, minimum } = passcodeMailLimits(email, pool, digits, factor);

  async function requireRoom(judge: typeof countHits, db = database.read): Promise<void> {
    const pastNetwork = await judge(db, [ofNetwork], now);
    if (pastNetwork) throw pastNetwork;
    const [pastAddress, pastMinimum] = [await judge(db, ofAddress, now), await judge(db, [minimum], now)];
    if (!pastAddress || !pastMinimum) return;
    const waitMs = Math.min(...[pastAddress, pastMinimum].map(({ retryAfterMs = 0 }) => retryAfterMs));
    throw new ApiError('rate_limited', pastAddress.message, waitMs);
  }

  await requireRoom(checkRateLimits);
  const [id, passcode] = [newId(), randomDigits(digits)];
  // Stored first, since a slow mail server may deliver the mail before it acknowledges it.
  await database.write(async (tx) => {
    await requireRoom(countHits, tx);
    await addPasscode(tx, {
      id,
      emailHash: digest(email),
      passcodeHash: digest(email, passcode),
      expiresAt: now + lifetimes.passcode,
      networkKey: rateLimitKey(ofNetwork),
      tokenHash: null,
    });
  });

  release();
  const delivery = await mailer.send(email, passcodeMail(passcode, language));
  if (delivery === 'refused') throw new ApiError('bad_address', 'The mail server refuses this address. Check it.');
  if (delivery === 'unreachable') {
    await database.write(async (tx) => {
      await refundRateLimits(tx, [ofNetwork, ...ofAddress, minimum]);
      // Otherwise it would displace an earlier passcode that did arrive.
      await erasePasscodes(tx, 'id', id);
    });
    throw new ApiError('mail_unavailable', 'The passcode could not be mailed. Try again.');
  }
};
