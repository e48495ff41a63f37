/** An expected failure. Its message is fit to show a customer. */
export class Refusal extends Error {
  constructor(status, code, message, { retryAfterSeconds, ...details } = {}) {
    super(message);
    Object.assign(this, { status, code, details, retryAfterSeconds });
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export const malformed = (message, field) => new Refusal(400, 'malformed', message, { field });
export const notSignedIn = () => new Refusal(401, 'not_signed_in', 'Sign in to continue');
export const forbidden = (code, message) => new Refusal(403, code, message);
export const notFound = (what) => new Refusal(404, 'not_found', `${what} not found`);
export const conflict = (code, message, field) => new Refusal(409, code, message, { field });
export const tooLarge = (message = 'The request is too large') =>
  new Refusal(413, 'too_large', message);

/** Takes a broken rule in the shape that `core` gives: `{code, message, field?, suggestions?}`. */
export const againstRule = ({ code, message, ...details }) =>
  new Refusal(422, code, message, details);

export const tooFast = (
  retryAfterSeconds,
  message = 'Too many tries. Wait a moment and try again',
) => new Refusal(429, 'too_fast', message, { retryAfterSeconds });

export const overloaded = () =>
  new Refusal(503, 'busy', 'We are very busy. Try again in a moment', { retryAfterSeconds: 1 });
