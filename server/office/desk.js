import { z } from 'zod';
import { text } from '../platform/http/shapes.js';
import { forbidden, notSignedIn } from '../platform/refusal.js';
import { deriveKey, isSameSecret, sign } from '../platform/secrets.js';
import { FORM_ROUTE, PAGE_ROUTE } from './forms.js';
import { pagesOf } from './html.js';

const COOKIE = 'aliquot_office';
const COOKIE_VALUE = new RegExp(`(?:^|;\\s*)${COOKIE}=([\\w-]+)`);
const RATE = { name: 'office', most: 1200, perSeconds: 60 };

export const show = pagesOf('Back office');
export const csrf = text(100).default('');

export const tokenOf = (request) => request.headers.cookie?.match(COOKIE_VALUE)?.[1];

export const keepToken = (response, token) =>
  response.cookie(COOKIE, token, {
    path: '/office',
    httpOnly: true,
    sameSite: 'lax',
    secure: response.req.secure,
  });

/** What every operator's route shares: the guard, the CSRF token and the frame with its `sections`. */
export function createDesk({ settings, adapters }, { sessions, sections }) {
  const key = deriveKey(settings.SECRET_KEY, 'office forms');
  const csrfOf = (token) => sign(key, token);
  const passGate = (request) => adapters.officeGate?.(request);

  function refuseForgery({ request, body }) {
    const token = tokenOf(request);
    if (token && isSameSecret(body.csrf, csrfOf(token))) return;
    throw forbidden('stale_form', 'This form is out of date. Reload its page and try again');
  }

  return {
    csrfOf,
    passGate,
    refuseForgery,

    async guard(request) {
      passGate(request);
      const token = tokenOf(request);
      const operator = token && (await sessions.find(token));
      if (!operator) throw notSignedIn();
      return { operator, token };
    },

    /** A route that shows `view` with what `load(input)` gives. A `page` in that gets its next link. */
    page: ({ view, load, ...route }) => ({
      ...PAGE_ROUTE,
      ...route,
      access: 'operator',
      rate: RATE,
      async handle(input) {
        const { request, response, operator, token, query } = input;
        const data = await load(input);
        const cursor = data.page?.cursor;
        const nextUrl = cursor && `${request.path}?${new URLSearchParams({ ...query, cursor })}`;
        const frame = { operator, sections, path: request.path, csrf: csrfOf(token), nextUrl };
        await show(response, view, { ...frame, query, ...data });
      },
    }),

    /** A route that takes a form's `fields`, runs `act(input)` and leads to the page `leadsTo`. */
    form: ({ fields, act, leadsTo, ...route }) => ({
      ...FORM_ROUTE,
      ...route,
      access: 'operator',
      rate: RATE,
      status: 303,
      body: z.object({ ...fields, csrf }),
      async handle(input) {
        refuseForgery(input);
        await act(input);
        input.response.redirect(303, leadsTo);
      },
    }),
  };
}
