import express from 'express';
import { malformed, tooLarge } from '../refusal.js';

export const JSON_TYPE = 'application/json';
export const KB = 1024;
export const MB = KB * KB;
export const MOST_ITEMS = 100_000;

const MOST_VALUES = 2_500_000;
const MOST_DEPTH = 32;
const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] =
  Buffer.from('"\\,[{]}');

const counted = (count) => count.toLocaleString('en');

/** `[{},{},…]` parses to twenty times its size, so a body is measured before it is parsed. */
function refuseSprawl(_request, _response, bytes) {
  const outerCounts = [];
  let [items, values, isInString] = [0, 0, false];
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA) {
      values += 1;
      items += 1;
      if (items > MOST_ITEMS) throw tooLarge(`Send at most ${counted(MOST_ITEMS)} rows at once`);
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (outerCounts.push(items) > MOST_DEPTH) throw malformed('The request is nested too deeply');
      values += 1;
      items = 1;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) items = outerCounts.pop();
  }
  if (values > MOST_VALUES) throw tooLarge(`Send at most ${counted(MOST_VALUES)} values at once`);
}

export const declaredBytesOf = ({ headers }) => Number(headers['content-length'] ?? 0);

export const hasBody = (request) =>
  declaredBytesOf(request) > 0 || 'transfer-encoding' in request.headers;

/** A route's `parser` for JSON of up to `mostBytes`. */
export function jsonParser(mostBytes) {
  const parse = express.json({ limit: mostBytes, verify: refuseSprawl });
  // The library would read all of an oversized body before refusing it.
  return (request, response, next) =>
    declaredBytesOf(request) > mostBytes ? next(tooLarge()) : parse(request, response, next);
}
