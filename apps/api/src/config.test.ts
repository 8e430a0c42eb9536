import { expect, test } from 'vitest';
import { readConfig } from './config';

test('the default is a demo on loopback', () => {
  expect(readConfig({})).toMatchObject({ mode: 'demo', host: '127.0.0.1', port: 3000 });
});

test('every bad setting is named at once', () => {
  expect(() => readConfig({ PORT: 'http', DATABASE_URL: 'db', SMTP_URL: 'smtp://mail' })).toThrow(
    /PORT[^]*DATABASE_URL[^]*MAIL_FROM/,
  );
});

test('production is refused, since cards would be pretend', () => {
  expect(() => readConfig({ MODE: 'production' })).toThrow(/card processor/);
});
