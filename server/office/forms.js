import express from 'express';
import { Refusal } from '../platform/refusal.js';

/** The parts of a route that takes an HTML form and answers with a page or a redirect. */
export const FORM_ROUTE = {
  method: 'post',
  accepts: ['application/x-www-form-urlencoded'],
  parser: express.urlencoded({ limit: '16kb' }),
  produces: 'text/html',
};

export const PAGE_ROUTE = { method: 'get', produces: 'text/html' };

/** Middleware that shows a browser its Refusal through `show(refusal, response)`. Others get JSON. */
export const refusalsAsPages = (show) => (error, request, response, next) =>
  error instanceof Refusal && request.accepts(['json', 'html']) === 'html'
    ? show(error, response.status(error.status))
    : next(error);
