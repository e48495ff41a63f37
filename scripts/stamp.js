import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');

function filesIn(path) {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** Runs a command from the project's root with its output shown, and stops if it fails. */
export function run(command, env) {
  const options = { cwd: ROOT, shell: true, stdio: 'inherit', env: { ...process.env, ...env } };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}

/** Calls `make` unless the `stamp` file says that it has already run on these same `sources`. */
export function whenStale({ stamp, sources }, make) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((path) => filesIn(join(ROOT, path))))
    hash.update(readFileSync(file));
  const fingerprint = hash.digest('hex');

  const stampFile = join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) return;
  make();
  writeFileSync(stampFile, fingerprint);
}
