import { promisify } from 'node:util';
import express from 'express';
import { toInstant } from '../clock.js';
import { notFound } from '../refusal.js';
import { readInput } from './input.js';
import { Page } from './paging.js';
import { text } from './shapes.js';

const USUAL_RATES = {
  public: { name: 'public', most: 1200, perSeconds: 60 },
  customer: { name: 'customer', most: 3000, perSeconds: 60 },
};
const PATH_PARAMETER = text(200);
const parseJson = express.json({ limit: '64kb' });

function linkNextPage(request, response, cursor) {
  const query = new URLSearchParams({ ...request.query, cursor });
  response.links({ next: `${request.path}?${query}` });
}

function send(route, result, request, response, { clock, checksReplies }) {
  const reply = result instanceof Page ? result.rows : result;
  if (result instanceof Page && result.cursor) linkNextPage(request, response, result.cursor);
  const headers = { 'Cache-Control': 'no-store', 'Server-Time': toInstant(clock.now()) };
  if (!route.reply) return response.writeHead(204, headers).end();

  const json = JSON.stringify(reply);
  if (checksReplies) route.reply.parse(JSON.parse(json));
  headers['Content-Type'] = 'application/json; charset=utf-8';
  headers['Content-Length'] = Buffer.byteLength(json);
  headers['X-Content-Type-Options'] = 'nosniff';
  response.writeHead(route.status ?? 200, headers).end(json);
}

/**
 * Turns a declared route into an Express handler: guard, rate, parse, validate, handle, send.
 *
 * A route has `method`, `path`, `access` (a guard's name), `summary` and `handle`. It may add zod
 * shapes for `params`, `query`, `body` and `reply` (without a reply it answers 204), a `status`, a
 * `rate`, and a `parser` with the media types that it `accepts`. One that `produces` another media
 * type than JSON sends its own response.
 */
export function handlerFor(route, context) {
  const guard = context.guards[route.access];
  if (!guard) throw new Error(`${route.method} ${route.path} does not say who may call it`);
  const parse = route.body && promisify(route.parser ?? parseJson);
  const rate = route.rate ?? USUAL_RATES[route.access];

  return async (request, response) => {
    const input = { request, response, ...(await guard(request, response)) };
    if (rate) await context.rateLimits.take(rate, input.user?.id ?? request.ip);
    for (const value of Object.values(request.params)) {
      if (!PATH_PARAMETER.safeParse(value).success) throw notFound('Page');
    }
    input.params = route.params ? readInput(route.params, request.params) : request.params;
    if (route.query) input.query = readInput(route.query, request.query);
    if (route.body) {
      await parse(request, response);
      input.body = readInput(route.body, request.body ?? {});
    }
    const result = await route.handle(input);
    if (!route.produces) send(route, result, request, response, context);
  };
}
