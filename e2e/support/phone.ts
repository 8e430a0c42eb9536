import type { Point } from '@food-rescue/core/rules/distance';
import type { Language } from '@food-rescue/core/rules/languages';
import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { SHIBUYA } from '../../apps/api/src/testing/given';

const PATIENCE = { timeout: 60_000 };

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in as this user. */
  user?: { id: string; token: string };
  language?: Language;
  /** Where the phone is, already allowed; null for one that refuses its location. */
  position?: Point | null;
}

/** A page in a browser profile of its own, which can reach the given server and nothing else. */
export async function openPhone(
  browser: Browser,
  url: string,
  { user, language = 'en', position = SHIBUYA, permissions = [], ...rest }: PhoneOptions = {},
): Promise<Page> {
  const localStorage = user
    ? Object.entries({
        session: { token: user.token, userId: user.id },
        [`account/${user.id}/whereabouts`]: { position },
      }).map(([name, value]) => ({ name, value: JSON.stringify(value) }))
    : [];
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 360, height: 640 },
    locale: language === 'ja' ? 'ja-JP' : 'en-GB',
    timezoneId: 'Asia/Tokyo',
    serviceWorkers: 'block',
    permissions: position ? ['geolocation', ...permissions] : permissions,
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...rest,
  });
  await context.route(
    ({ protocol, origin }) => protocol.startsWith('http') && origin !== new URL(url).origin,
    (route) => route.abort(),
  );
  return context.newPage();
}

/** Waits until the app can start offline. The phone needs `serviceWorkers: 'allow'`. */
export async function offlineReady(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'), PATIENCE)
    .toBe('activated');
}

/** Waits until the text, such as a ticket's code, is in what the app has saved. */
export async function savedOnPhone(page: Page, text: string): Promise<void> {
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)'), PATIENCE).toContain(text);
}
