import { z } from 'zod';
import { TRIES_FROM_AN_ADDRESS, wrongCredentials } from '../auth/passwords.js';
import { password } from '../auth/shapes.js';
import { text } from '../platform/http/shapes.js';
import { randomToken } from '../platform/secrets.js';
import { csrf, keepToken, show, tokenOf } from './desk.js';
import { FORM_ROUTE, PAGE_ROUTE } from './forms.js';

export const SIGN_IN_PATH = '/office/sign-in';

export function doorRoutes(desk, sessions) {
  /** A visitor gets a cookie too, which the form's CSRF token is bound to. */
  function showSignIn({ request, response }, data) {
    const token = tokenOf(request) ?? randomToken();
    keepToken(response, token);
    return show(response, 'sign-in', {
      title: 'Sign in',
      isNarrow: true,
      csrf: desk.csrfOf(token),
      ...data,
    });
  }

  return [
    {
      ...PAGE_ROUTE,
      path: SIGN_IN_PATH,
      access: 'public',
      summary: "The operators' sign-in page",
      handle(input) {
        desk.passGate(input.request);
        return showSignIn(input, { email: '' });
      },
    },
    {
      ...FORM_ROUTE,
      path: SIGN_IN_PATH,
      access: 'public',
      summary: 'Sign in as an operator',
      rate: TRIES_FROM_AN_ADDRESS,
      status: 303,
      body: z.object({ email: text(300).trim().toLowerCase(), password, csrf }),
      async handle(input) {
        const { request, response, body } = input;
        desk.passGate(request);
        desk.refuseForgery(input);
        const token = await sessions.open(body);
        if (token) return keepToken(response, token).redirect(303, '/office');
        const { status, message } = wrongCredentials();
        response.status(status);
        return showSignIn(input, { email: body.email, problem: message });
      },
    },
    desk.form({
      path: '/office/sign-out',
      summary: 'Sign out as an operator',
      act: ({ operator, token }) => sessions.end(operator, token),
      leadsTo: SIGN_IN_PATH,
    }),
  ];
}
