import { readdirSync } from 'node:fs';
import path from 'node:path';

const NOT_SOURCE = /^(\..*|node_modules|ios|android|testing|geo|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

/** Every file under a folder, without tests, installed packages and native projects. */
export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => {
      const full = path.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(full) : [full];
    })
    .sort();
}
