import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const VIEWS = new URL('views/', import.meta.url);
const STYLE = readFileSync(new URL('style.css', VIEWS), 'utf8');

const HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'self' 'sha256-${hash('sha256', STYLE, 'base64')}'`,
    "font-src 'self'",
    "img-src 'self' data:",
    "form-action 'self'",
    "frame-ancestors 'self'",
    "base-uri 'none'",
  ].join('; '),
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
};

/** Gives `render(name, data)` for a folder of eta views. They escape whatever they show. */
function viewsIn(folder) {
  let engine;
  return async (name, data) => {
    engine ??= import('eta').then(
      ({ Eta }) => new Eta({ views: fileURLToPath(folder), cache: true }),
    );
    return (await engine).render(name, data);
  };
}

const renderFrame = viewsIn(VIEWS);

export const sendPrivately = (response, type, content) =>
  response.set(HEADERS).type(type).send(content);

/** Gives `show(response, view, data)`, which sends one of a folder's views as a page with no script. */
export function pagesOf(site, folder = VIEWS) {
  const render = viewsIn(folder);
  return async (response, view, data) => {
    const frame = { ...data, site, style: STYLE, content: await render(view, data) };
    sendPrivately(response, 'html', await renderFrame('frame', frame));
  };
}

/** "2027-01-07 16:00:05 UTC". */
export const formatUtc = (instant) => `${instant.slice(0, 10)} ${instant.slice(11, 19)} UTC`;
