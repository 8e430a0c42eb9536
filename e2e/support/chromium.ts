import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The browser that CHROMIUM_PATH names, or one on the PATH; otherwise Playwright uses its own. */
export function chromiumPath(): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
