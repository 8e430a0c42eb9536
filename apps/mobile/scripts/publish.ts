import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes a file with its content's hash in its name, so it can be cached for good. Gives its address. */
export function publish(outDir: string, name: string, content: Buffer | string): string {
  const file = name.replace('.', `-${createHash('md5').update(content).digest('hex')}.`);
  mkdirSync(path.join(outDir, path.dirname(file)), { recursive: true });
  writeFileSync(path.join(outDir, file), content);
  return `/${file}`;
}
