import { createRequire } from 'node:module';
import sharp from 'sharp';
import { SHIBUYA, givenListing, givenShop, givenUser } from '../apps/api/src/testing/given';
import { expect, expectAccessible, screenshot, test } from './support/test';

// The app's package is CommonJS.
const { mapColors } = createRequire(import.meta.url)('../apps/mobile/theme/map-colors');

const northOfShibuya = (metres) => ({ ...SHIBUYA, lat: SHIBUYA.lat + metres / 111_195 });

/** A signed-in phone with no location, and four shops north and south of Shibuya. */
async function openAmongShops(server, open) {
  const stock = [
    ['こむぎ堂', 'メロンパン', 'bread', northOfShibuya(-1500)],
    ['Deli Sakura', '唐揚げ弁当', 'deli', northOfShibuya(1500)],
    ['Upstairs Cafe', 'カレーパン', 'meal', northOfShibuya(1500)],
    ['Corner Sweets', 'Pudding', 'sweets', northOfShibuya(1750)],
  ];
  for (const [shopName, name, category, point] of stock) {
    await givenListing(server, await givenShop(server, { name: shopName, ...point }), {
      name,
      category,
    });
  }
  return open('/', {
    user: await givenUser(server),
    position: null,
    viewport: { width: 390, height: 780 },
  });
}

async function lookAroundShibuya(page) {
  await page.getByRole('button', { name: 'Enter a station or area' }).click();
  await page.getByRole('textbox', { name: 'Station or area' }).fill('ｼﾌﾞﾔ');
  await page.getByRole('button', { name: /^Shibuya Station/ }).click();
  await expect(page.getByText('メロンパン')).toBeVisible();
}

/** Where the map shows a solid patch of this colour, between its buttons, from top to bottom. */
async function patchesOf(page, color) {
  const box = await page.locator('canvas').boundingBox();
  const clip = { x: box.x, y: box.y, width: box.width - 60, height: box.height - 130 };
  const shot = sharp(await page.screenshot({ clip, scale: 'css' }));
  const { data, info } = await shot.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const run = Buffer.from(color.slice(1).repeat(12), 'hex');
  const patches = [];
  for (let at = data.indexOf(run); at >= 0; at = data.indexOf(run, at + run.length)) {
    const point = {
      x: clip.x + ((at / 3) % info.width) + 6,
      y: clip.y + Math.floor(at / 3 / info.width) + 8,
    };
    if (patches.every(({ x, y }) => Math.hypot(x - point.x, y - point.y) > 45)) patches.push(point);
  }
  return patches;
}

async function tapOnly(page, color) {
  let before;
  await expect(async () => {
    const [previous, now] = [before, await patchesOf(page, color)];
    before = now;
    expect(now).toHaveLength(1);
    expect(now).toEqual(previous);
  }).toPass({ intervals: [200] });
  await page.mouse.click(before[0].x, before[0].y);
}

test('with location denied, a station is picked and remembered', async ({ server, open }) => {
  const page = await openAmongShops(server, open);
  const context = page.context();
  const devtools = await context.newCDPSession(page);
  const { targetInfo } = await devtools.send('Target.getTargetInfo');
  await devtools.send('Browser.setPermission', {
    permission: { name: 'geolocation' },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText(/Location is off for this app/)).toBeVisible();

  const field = page.getByRole('textbox', { name: 'Station or area' });
  await field.fill('ぬぬぬぬ');
  await expect(page.getByText(/No station or area matches/)).toBeVisible();
  await field.fill('府中駅');
  await expect(page.getByRole('button', { name: /Station/ }).first()).toContainText('Tokyo');
  await expect(page.getByRole('button', { name: /Station.*Hiroshima/ }).first()).toBeVisible();
  await expectAccessible(page);

  await field.fill('しぶや');
  await page.getByRole('button', { name: /^Shibuya Station/ }).click();
  await expect(page.getByText('メロンパン')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Near Shibuya Station')).toBeVisible();
});

test('the map draws tiles, clusters and pins with every other host blocked', async ({
  server,
  open,
}) => {
  const page = await openAmongShops(server, open);
  const requests = [];
  page.context().on('request', (request) => requests.push(request.url()));
  await page.reload();
  await lookAroundShibuya(page);
  expect(requests.filter((url) => /browser-map|maplibre|pmtiles/.test(url))).toEqual([]);
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByRole('region', { name: 'Map of 4 shops within 3 km' })).toBeVisible();
  await expect(page.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();

  await tapOnly(page, mapColors.price);
  const preview = page.getByTestId('pin-preview');
  await expect(preview).toContainText('メロンパン');
  // Without tiles the whole map would be the sea behind them.
  expect((await patchesOf(page, mapColors.land)).length).toBeGreaterThan(3);
  await expectAccessible(page);
  await screenshot(page, 'map');
  await preview.getByRole('button', { name: 'Close' }).click();

  await tapOnly(page, mapColors.cluster);
  await expect.poll(async () => (await patchesOf(page, mapColors.price))[0]?.y).toBeLessThan(400);
  // The two shops that share a building cannot come apart, so they are shown in turn.
  await tapOnly(page, mapColors.cluster);
  await preview.getByRole('button', { name: 'Next shop (1/2)' }).click();
  await expect(preview).toContainText(/唐揚げ弁当|カレーパン/);

  await page.getByRole('button', { name: 'Map credits' }).click();
  await expect(
    page.getByRole('link', { name: 'https://www.openstreetmap.org/copyright' }),
  ).toBeVisible();
  await expectAccessible(page);
  expect(requests.filter((url) => !url.replace('blob:', '').startsWith(server.url))).toEqual([]);
});

test('search folds kana, remembers only finished words, and works offline', async ({
  server,
  open,
}) => {
  const page = await openAmongShops(server, open);
  const context = page.context();
  await lookAroundShibuya(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  const field = page.getByRole('textbox', { name: 'Search shops and food' });
  const results = page.getByTestId('search-results').getByRole('button');
  const recent = page.getByTestId('recent-searches').getByRole('button');

  await field.focus();
  const devtools = await context.newCDPSession(page);
  for (const text of ['ぱ', 'ぱn', 'ぱん']) {
    await devtools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await expect(results).toHaveCount(2);
  // The Enter that confirms a conversion.
  await devtools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await devtools.send('Input.insertText', { text: 'パン' });
  await page.getByRole('checkbox', { name: 'Meal' }).click();
  await expect(results).toHaveText([/カレーパン/]);
  await expectAccessible(page);
  await results.click();
  await expect(page).toHaveURL(/\/listings\//);
  await page.goBack();
  await page.getByRole('checkbox', { name: 'Meal' }).click();

  await context.setOffline(true);
  await field.fill('弁当');
  await field.press('Enter');
  await expect(results).toHaveText([/唐揚げ弁当/]);
  await expect(page.getByText(/These results are from food you saw earlier/)).toBeVisible();

  await page.getByRole('button', { name: 'Clear the text' }).click();
  await expect(recent).toHaveText(['弁当', 'パン']);
  await page.getByRole('button', { name: 'Clear recent searches' }).click();
  await expect(recent).toHaveCount(0);
});
