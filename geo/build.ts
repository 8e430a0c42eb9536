// Builds the geo pack for the server and the app: GEO_DIR's if it is set, else the starter pack.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { PackError, reading } from './pack-error';

const root = resolve(import.meta.dirname, '..');
const destinations = {
  serverDir: join(root, 'dist/geo'),
  phoneDir: join(root, 'apps/mobile/assets/geo'),
};
const stampFile = join(destinations.serverDir, 'stamp');
const packDir = process.env.GEO_DIR ? resolve(process.env.GEO_DIR) : undefined;
const publisher = process.env.GEO_PUBLISHER || undefined;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .sort();
}

/** Changes whenever the pack, or the code that reads or keys it, does. */
async function fingerprint(): Promise<string> {
  const hash = createHash('sha256').update(publisher ?? '');
  const sources = [
    ...filesIn(import.meta.dirname).filter((file) => /(?<!\.test)\.ts$/.test(file)),
    join(root, 'apps/api/src/modules/places/spelling.ts'),
    join(root, 'apps/api/src/modules/places/index-format.ts'),
    join(root, 'packages/core/rules/text.ts'),
    join(root, 'package-lock.json'),
  ];
  for (const file of sources) hash.update(readFileSync(file));
  for (const file of packDir ? await reading(packDir, () => filesIn(packDir)) : []) {
    const { size, mtimeMs } = statSync(file);
    hash.update(`${file} ${size} ${mtimeMs}`);
  }
  return hash.digest('hex');
}

async function build(): Promise<void> {
  const stamp = await fingerprint();
  const isBuilt = existsSync(stampFile) && existsSync(destinations.phoneDir);
  if (isBuilt && readFileSync(stampFile, 'utf8') === stamp) return;

  console.log(`Building ${packDir ? `the geo pack in ${packDir}` : 'the starter geo pack'}...`);
  const { installPack } = await import('./install-pack');
  const starterDir = mkdtempSync(join(tmpdir(), 'starter-pack-'));
  try {
    if (!packDir) (await import('./starter/pack')).writeStarterPack(starterDir);
    await installPack(packDir ?? starterDir, destinations, publisher);
  } finally {
    rmSync(starterDir, { recursive: true });
  }
  writeFileSync(stampFile, stamp);
}

try {
  await build();
} catch (error) {
  if (!(error instanceof PackError)) throw error;
  console.error(`The geo pack is broken. ${error.message}`);
  process.exitCode = 1;
}
