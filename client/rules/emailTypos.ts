import { emailSchema } from '@recycling/contract';
import { run } from '@zootools/email-spell-checker';

const commonDomains = ['gmail.com', 'hotmail.com', 'outlook.com', 'yahoo.com', 'icloud.com'];
/** Real domains that look like typos of those above. */
const lookalikes = ['mail.com', 'email.com', 'ymail.com', 'yahoo.ca'];

/** The address that was probably meant, if its domain is close to a common one. */
export function suggestAddress(typed: string): { email: string; domain: string } | undefined {
  const { data: email = '' } = emailSchema.safeParse(typed);
  const [name, typedDomain = ''] = email.split('@');
  if (lookalikes.includes(typedDomain)) return undefined;
  // The library's own lists would turn .ba into .ca, and .rs into .ru.
  const domain = run({ email, domains: commonDomains, secondLevelDomains: [], topLevelDomains: [] })?.domain;
  return domain === undefined ? undefined : { email: `${name}@${domain}`, domain };
}
