import nodemailer from 'nodemailer';

export interface Mail {
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken the mail. */
  send(to: string, mail: Mail): Promise<void>;
}

/** Short enough that the app hears of a silent mail server before its own 15 seconds run out. */
const timeoutsMs = { dnsTimeout: 4000, connectionTimeout: 4000, greetingTimeout: 6000, socketTimeout: 8000 };

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const [name, ms] of Object.entries(timeoutsMs)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(ms));
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async send(to, mail) {
      await transport.sendMail({ from, to, ...mail });
    },
  };
}
