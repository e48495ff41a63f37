import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readFile, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize } from 'node:v8';
import { Worker } from 'node:worker_threads';

const SOURCES = ['content', 'knowledge', 'language'];
const CACHED_NAME = /^assistant-[\da-f]+\.bin$/;
const MOST_CACHED = 3;

/** A digest of the content and of all the code that training runs. */
async function fingerprint() {
  const hash = createHash('sha256').update(process.versions.v8);
  for (const source of SOURCES) {
    const folder = join(import.meta.dirname, '..', source);
    const names = (await readdir(folder, { recursive: true })).filter((name) => name.includes('.'));
    for (const name of names.sort()) hash.update(await readFile(join(folder, name)));
  }
  return hash.digest('hex').slice(0, 24);
}

async function trainInWorker() {
  const worker = new Worker(new URL('worker.js', import.meta.url), { execArgv: [] });
  const [bytes] = await once(worker, 'message');
  return bytes;
}

async function store(folder, file, bytes) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Renamed into place, so that another server never reads half of it.
  const draft = join(folder, randomUUID());
  await writeFile(draft, bytes);
  await rename(draft, file);

  const names = (await readdir(folder)).filter((name) => CACHED_NAME.test(name));
  const dated = await Promise.all(
    names.map(async (name) => ({ name, ...(await stat(join(folder, name))) })),
  );
  const oldest = dated.sort((a, b) => b.mtimeMs - a.mtimeMs).slice(MOST_CACHED);
  await Promise.all(oldest.map(({ name }) => rm(join(folder, name), { force: true })));
}

/** The trained classifier with its content: from the cache, or else from a worker thread. */
export async function loadKnowledge(folder, log) {
  const file = join(folder, `assistant-${await fingerprint()}.bin`);
  const cached = await readFile(file)
    .then(deserialize)
    .catch(() => null);
  if (cached) return cached;

  const bytes = await trainInWorker();
  await store(folder, file, bytes).catch((error) =>
    log.warn({ err: error }, 'The trained assistant was not cached. Check AI_CACHE_DIR'),
  );
  return deserialize(bytes);
}
