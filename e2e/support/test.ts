import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { join } from 'node:path';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../apps/api/src/testing/server';
import { openPhone, type PhoneOptions } from './phone';

export { expect };

interface Fixtures {
  /** Set with `test.use({ serverOptions })`. */
  serverOptions: TestServerOptions;
  /** The real server, with an empty database and a clock that stands still. */
  server: TestServer;
  /** Opens the app at a path on a new phone. An uncaught error on it fails the test. */
  open: (path: string, options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.close();
  },
  open: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    const uncaught: string[] = [];
    await provide(async (path, options) => {
      const page = await openPhone(browser, server.url, options);
      pages.push(page);
      page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaught).toEqual([]);
  },
});

/** Text on the screen in front; the screens behind it stay in the page, hidden. */
export function seen(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

async function settled(page: Page): Promise<void> {
  await page.evaluate(`Promise.allSettled([
    document.fonts.ready,
    ...[...document.images].map((image) => image.decode()),
    ...document.getAnimations()
      .filter((animation) => animation.effect.getTiming().iterations !== Infinity)
      .map((animation) => animation.finished),
  ]).then(() => {})`);
}

/** Fails on any serious or critical finding of axe. */
export async function expectAccessible(page: Page): Promise<void> {
  await settled(page);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect(serious).toEqual([]);
}

/** Saves a picture of the page, when SCREENSHOT_DIR names a folder. */
export async function screenshot(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOT_DIR) return;
  await settled(page);
  await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${name}.png`) });
}
