import { readFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { publish } from './publish';

// Expo puts every module that two lazy screens share into one file, and loads it before anything
// else: a ticket would wait for the form library. This cuts that file up by who needs each module.

const SCRIPTS = '_expo/static/js/web';

interface Module {
  id: number;
  file: string;
  source: string;
  imports: number[];
  /** The file that each `import()` loads, by module id. */
  lazyFiles: Record<string, string>;
}

function readModules(outDir: string, file: string): Module[] {
  const text = readFileSync(path.join(outDir, SCRIPTS, file), 'utf8');
  return text
    .split(/^(?=__[dr]\()/m)
    .filter((source) => source.startsWith('__d('))
    .map((source) => {
      const ending = /\},(\d+),(\[[\d,nul]*\]|\{"0":.*\})\);\s*$/.exec(source);
      if (!ending?.[2]) throw new Error(`Metro's module format has changed in ${file}`);
      const { paths = {}, ...needed } = JSON.parse(ending[2]) as { paths?: Record<string, string> };
      const imports = Object.values<number>(needed);
      for (const id of Object.keys(paths)) imports.splice(imports.indexOf(Number(id)), 1);
      return {
        id: Number(ending[1]),
        file,
        source: `${source.trimEnd()}\n`,
        imports,
        lazyFiles: paths,
      };
    });
}

/** Replaces the shared file with parts, and gives the page with its script tag changed to match. */
export function splitSharedCode(outDir: string, page: string): string {
  const files = readdirSync(path.join(outDir, SCRIPTS));
  const sharedFile = files.find((file) => file.startsWith('__common-'));
  if (!sharedFile) return page;
  const modules = new Map(
    files.flatMap((file) => readModules(outDir, file)).map((each) => [each.id, each]),
  );

  function sharedBehind(roots: number[]): Set<Module> {
    const reached = new Set(roots);
    for (const id of reached) for (const next of modules.get(id)?.imports ?? []) reached.add(next);
    return new Set(
      [...modules.values()].filter(({ id, file }) => file === sharedFile && reached.has(id)),
    );
  }

  const all = [...modules.values()];
  const atStart = sharedBehind(
    all.filter(({ file }) => file !== sharedFile && page.includes(file)).map(({ id }) => id),
  );
  const usersOf = new Map<Module, Set<string>>();
  for (const [id, user] of new Map(all.flatMap(({ lazyFiles }) => Object.entries(lazyFiles)))) {
    for (const shared of sharedBehind([Number(id)])) {
      if (!atStart.has(shared))
        usersOf.set(shared, (usersOf.get(shared) ?? new Set<string>()).add(user));
    }
  }

  const parts = new Map<string, string>();
  for (const [{ source }, users] of usersOf) {
    const key = [...users].join();
    parts.set(key, (parts.get(key) ?? '') + source);
  }
  const addresses = [...parts.values()].map((source) =>
    publish(outDir, `${SCRIPTS}/shared.js`, source),
  );
  const needs: Record<string, number[]> = {};
  for (const [index, users] of [...parts.keys()].entries()) {
    for (const user of users.split(',')) (needs[user] ??= []).push(index);
  }

  const table = `globalThis.sharedCode=${JSON.stringify({ addresses, needs })};\n`;
  const first = publish(
    outDir,
    `${SCRIPTS}/first.js`,
    table + [...atStart].map(({ source }) => source).join(''),
  );
  rmSync(path.join(outDir, SCRIPTS, sharedFile));
  return page.replace(`/${SCRIPTS}/${sharedFile}`, first);
}
