import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mail } from '../ports/mail';

/** The operator's SMTP server; a demo without one prints its mail. */
export function chooseMail({ smtp }: Config): Mail {
  if (!smtp) {
    return {
      send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
    };
  }
  const transport = createTransport(smtp.url, { from: smtp.from });
  return { send: async (letter) => void (await transport.sendMail(letter)) };
}
