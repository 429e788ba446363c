import nodemailer from 'nodemailer';
import pRetry from 'p-retry';
import type { Logger } from 'pino';

import { lifetimes } from '../rules/lifetimes';

export interface Mail {
  subject: string;
  text: string;
}

/** `pending` mail is still being tried. `refused` means that the address was rejected permanently. */
type Delivery = 'taken' | 'pending' | 'refused' | 'unreachable';

export interface Mailer {
  /** Resolves to the mail's status after its first seconds. It never rejects. */
  send(to: string, mail: Mail): Promise<Delivery>;
  /** Logs in to the mail server and sends nothing, unless a mail has already shown whether that works. */
  tryLogin(): Promise<void>;
  /** Why the latest attempt failed, if the city's mail account or server was at fault. */
  failure(): string | null;
  /** Abandons pending mail. */
  close(): void;
}

// Keeps out-of-office replies away.
const headers = { 'Auto-Submitted': 'auto-generated' };

const answerWithinMs = 4000;
const firstPauseMs = 5000;
const maxPending = 5000;

/**
 * SMTP_URL's query can override each. An unreachable host fails before the API must respond, and a slow one gets time.
 */
const defaults = {
  pool: true,
  maxConnections: 3,
  maxRequeues: 1,
  dnsTimeout: 3000,
  connectionTimeout: 3000,
  greetingTimeout: 30_000,
  socketTimeout: 60_000,
};

type SmtpError = Error & { code?: string; command?: string; response?: string; responseCode?: number };

function deliveryAfter({ command, response = '', responseCode = 0 }: SmtpError): Exclude<Delivery, 'taken'> {
  if (responseCode >= 400 && responseCode < 500) return 'pending';
  // 530 asks for our own password. Postfix refuses a sender with 5.7.x, and only once it hears the recipient.
  const isAboutRecipient = command === 'RCPT TO' && responseCode > 530 && !/^\d{3}[ -]5\.7\.\d/.test(response);
  return isAboutRecipient ? 'refused' : 'unreachable';
}

/** One recipient's rejection or greylisting is not a fault of the account. A 454 is Postfix refusing to relay. */
function describeFailure(error: SmtpError): string | null {
  const { command, response, responseCode, message } = error;
  if (command === 'RCPT TO' && responseCode !== 454 && deliveryAfter(error) !== 'unreachable') return null;
  if (!response) return `The mail server cannot be reached: ${message}`;
  // Only the status codes, since the response text may quote a resident's address.
  const codes = /^\d{3}([ -]\d\.\d+\.\d+)?/.exec(response)?.[0] ?? 'something other than SMTP';
  return `The mail server answered ${command} with ${codes}.`;
}

/** `onChange` is called with the first result of `failure`, and whenever it changes. */
export function smtpMailer(
  smtpUrl: string,
  from: string,
  log: Logger,
  onChange?: (failure: string | null) => void,
): Mailer {
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = nodemailer.createTransport(url.href);
  const pending = new Set<AbortController>();
  let latest: { failure: string | null; isLogin: boolean } | undefined;
  let isClosed = false;

  function noteResult(failure: string | null, isLogin = false): void {
    if (isClosed || (isLogin && latest?.isLogin === false)) return;
    if (failure !== latest?.failure) onChange?.(failure);
    if (failure && isLogin) log.error(failure);
    latest = { failure, isLogin };
  }

  function send(to: string, mail: Mail, answer: (delivery: Delivery) => void): void {
    const ending = new AbortController();
    const { signal } = ending;
    let isAnswered = false;
    const settle = (delivery: Delivery): void => {
      isAnswered = true;
      answer(delivery);
    };
    const timers = [
      setTimeout(() => settle('pending'), answerWithinMs),
      setTimeout(() => ending.abort(), lifetimes.passcode),
    ];

    function shouldRetry({ error }: { error: SmtpError }): boolean {
      const delivery = deliveryAfter(error);
      noteResult(describeFailure(error));
      // No response text, since it may quote the address.
      const facts = { code: error.code, command: error.command, responseCode: error.responseCode };
      log[delivery === 'unreachable' ? 'error' : 'warn'](facts, 'The mail server did not take a mail');
      // Once the user has been told that the mail is on its way, keep retrying, even through an outage.
      const isAwaited = delivery === 'pending' || (delivery === 'unreachable' && isAnswered);
      settle(delivery);
      return isAwaited;
    }

    pending.add(ending);
    const retries = { retries: Infinity, minTimeout: firstPauseMs, factor: 2, signal, shouldRetry };
    void pRetry(() => transport.sendMail({ from, to, ...mail, headers, signal }), retries)
      .then(
        () => {
          noteResult(null);
          settle('taken');
        },
        () => settle('unreachable'),
      )
      .finally(() => {
        timers.forEach(clearTimeout);
        pending.delete(ending);
      });
  }

  return {
    send: (to, mail) =>
      new Promise((answer) => (pending.size < maxPending ? send(to, mail, answer) : answer('unreachable'))),
    async tryLogin() {
      if (latest?.isLogin !== false) noteResult(await transport.verify().then(() => null, describeFailure), true);
    },
    failure: () => latest?.failure ?? null,
    close() {
      isClosed = true;
      for (const ending of pending) ending.abort();
      transport.close();
    },
  };
}
