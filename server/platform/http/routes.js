import { promisify } from 'node:util';
import { admitAtMost } from '../admission.js';
import { toInstant } from '../clock.js';
import { networkOf } from '../rate-limits.js';
import { malformed, notFound } from '../refusal.js';
import { JSON_TYPE, KB, hasBody, jsonParser } from './body.js';
import { readInput } from './input.js';
import { Page } from './paging.js';
import { text } from './shapes.js';

const USUAL_RATES = {
  public: { name: 'public', most: 12_000, perSeconds: 60 },
  customer: { name: 'customer', most: 3000, perSeconds: 60 },
};
// Each kind of caller has its own room, so a flood of one kind shuts out no other.
const MOST_UNDER_WAY = { customer: 5000, public: 1000, other: 200 };
const PATH_PARAMETER = text(200);
const parseJson = jsonParser(64 * KB);

export const JSON_HEADERS = {
  'Content-Type': `${JSON_TYPE}; charset=utf-8`,
  'X-Content-Type-Options': 'nosniff',
};

export const roomFor = (access) => admitAtMost(MOST_UNDER_WAY[access] ?? MOST_UNDER_WAY.other);

function bodyReaderFor({ body: shape, parser = parseJson, accepts = [JSON_TYPE] }) {
  const parse = promisify(parser);
  return async (request, response) => {
    await parse(request, response);
    if (request.body === undefined && hasBody(request)) {
      throw malformed(`Send this as ${accepts.join(' or ')}`);
    }
    // Whatever the shape leaves out is let go of, instead of waiting in line with the request.
    request.body = readInput(shape, request.body ?? {});
    return request.body;
  };
}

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
  Object.assign(headers, JSON_HEADERS, { 'Content-Length': Buffer.byteLength(json) });
  response.writeHead(route.status ?? 200, headers).end(json);
}

/**
 * Turns a declared route into an Express handler: guard, rate, parse, validate, handle, send.
 *
 * A route has `method`, `path`, `access` (a guard's name), `summary` and `handle`. It may add zod
 * shapes for `params`, `query`, `body` and `reply` (without a reply it answers 204), a `status`, a
 * `rate`, and a `parser` with the media types that it `accepts`. One that `produces` another media
 * type than JSON sends its own response. A request takes up room (`admit`) only while the server
 * works on it, so slow senders fill none.
 */
export function handlerFor(route, context, admit) {
  const guard = context.guards[route.access];
  if (!guard) throw new Error(`${route.method} ${route.path} does not say who may call it`);
  const readBody = route.body && bodyReaderFor(route);
  const rate = route.rate ?? USUAL_RATES[route.access];

  return async (request, response) => {
    const input = { request, response, ...(await admit(() => guard(request, response))) };
    if (rate) await context.rateLimits.take(rate, input.user?.id ?? networkOf(request.ip));
    for (const value of Object.values(request.params)) {
      if (!PATH_PARAMETER.safeParse(value).success) throw notFound('Page');
    }
    input.params = route.params ? readInput(route.params, request.params) : request.params;
    if (route.query) input.query = readInput(route.query, request.query);
    if (readBody) input.body = await readBody(request, response);
    const result = await admit(() => route.handle(input));
    if (!route.produces) send(route, result, request, response, context);
  };
}
