import type { Config } from '../config';
import type { Mail } from '../ports/mail';

export function chooseMail(_config: Config): Mail {
  return {
    send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
  };
}
