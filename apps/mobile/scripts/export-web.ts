import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { APP_DIR, ROOT_DIR, runExpo } from './expo';
import { filesUnder } from './files';
import { writeServiceWorker } from './service-worker';
import { splitSharedCode } from './split-shared-code';
import { writeWebFonts } from './web-fonts';

const OUT_DIR = path.join(ROOT_DIR, 'dist/web');
const STAGE_DIR = path.join(ROOT_DIR, 'dist/web-next');
const STAMP_FILE = path.join(ROOT_DIR, 'dist/web.inputs');

/** Files that libraries fetch by address at run time; served from /vendor so no CDN is called. */
const VENDOR_FILES = [
  'maplibre-gl/dist/maplibre-gl.mjs',
  'maplibre-gl/dist/maplibre-gl-shared.mjs',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl.css',
  'zxing-wasm/reader/zxing_reader.wasm',
];

function hashOfInputs(): string {
  const hash = createHash('sha256');
  const inputs = [
    ...filesUnder(APP_DIR),
    ...filesUnder(path.join(ROOT_DIR, 'packages/core')),
    path.join(ROOT_DIR, 'package-lock.json'),
  ];
  for (const file of inputs) hash.update(path.relative(ROOT_DIR, file)).update(readFileSync(file));
  return hash.digest('hex');
}

async function exportWeb(): Promise<void> {
  const inputs = hashOfInputs();
  if (
    existsSync(OUT_DIR) &&
    existsSync(STAMP_FILE) &&
    readFileSync(STAMP_FILE, 'utf8') === inputs
  ) {
    console.log('The web app is up to date.');
    return;
  }

  console.log('Building the web app. The first build takes a minute or two.');
  runExpo('export', '--platform', 'web', '--output-dir', STAGE_DIR);

  console.log('Adding fonts and the offline copy.');
  for (const file of VENDOR_FILES) {
    cpSync(require.resolve(file), path.join(STAGE_DIR, 'vendor', path.basename(file)));
  }
  const page = path.join(STAGE_DIR, 'index.html');
  const fontTags = await writeWebFonts(STAGE_DIR);
  const html = splitSharedCode(STAGE_DIR, readFileSync(page, 'utf8'));
  writeFileSync(page, html.replace('</head>', `${fontTags}</head>`));

  await writeServiceWorker(STAGE_DIR);
  for (const file of filesUnder(STAGE_DIR).filter((name) => /\.(m?js|css|wasm)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }

  rmSync(OUT_DIR, { recursive: true, force: true });
  renameSync(STAGE_DIR, OUT_DIR);
  writeFileSync(STAMP_FILE, inputs);
}

void exportWeb();
