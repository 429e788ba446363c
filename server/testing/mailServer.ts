import type { SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { type Mailbox, openMailbox } from '../../dev/mailbox';
import { TestCity } from './testCity';

/** A city whose mail server has these habits. */
export async function cityWithMail(
  habits: SMTPServerOptions,
  env: NodeJS.ProcessEnv = {},
): Promise<{ city: TestCity; mailbox: Mailbox }> {
  const mailbox = await openMailbox(habits);
  onTestFinished(mailbox.close);
  return { city: await TestCity.start({ ...env, SMTP_URL: mailbox.smtpUrl }), mailbox };
}
