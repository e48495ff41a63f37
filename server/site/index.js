import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { z } from 'zod';
import { describeApi } from '../platform/http/openapi.js';

const { version } = createRequire(import.meta.url)('../../package.json');
const WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));
const FONTS = fileURLToPath(new URL('.', import.meta.resolve('@fontsource/poppins')));

const webAppHeaders = ({ CARD_PAGE_URL }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", ...(CARD_PAGE_URL ? [new URL(CARD_PAGE_URL).origin] : [])],
        // TLS is the proxy's job, and the sandbox has none.
        upgradeInsecureRequests: null,
      },
    },
  });

/** What is not about one feature: capabilities, the API's description and the web app. */
export function create({ routes, capabilities, origin, settings }) {
  return {
    capabilities: { simulatedPrices: origin === 'sandbox' },
    routes: [
      {
        method: 'get',
        path: '/capabilities',
        access: 'public',
        summary: 'What this server is set up to do, so that the app can hide or explain the rest',
        reply: z.record(z.string(), z.boolean()),
        handle: () => capabilities,
      },
      {
        method: 'get',
        path: '/openapi.json',
        access: 'public',
        summary: 'This description',
        rate: { name: 'openapi', most: 30, perSeconds: 60 },
        reply: z.looseObject({ openapi: z.string() }),
        handle: () => describeApi(routes, version),
      },
      {
        method: 'get',
        path: '/',
        access: 'public',
        summary: 'Leads to the web app',
        status: 302,
        produces: 'text/plain',
        handle: ({ response }) => response.redirect('/app/'),
      },
    ],
    mounts: [
      ['/fonts', express.static(FONTS, { maxAge: '7d' })],
      [
        '/app',
        webAppHeaders(settings),
        compression(),
        express.static(WEB_APP),
        (_request, response) => response.sendFile('index.html', { root: WEB_APP }),
      ],
    ],
  };
}
