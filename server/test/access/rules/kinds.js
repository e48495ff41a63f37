// A rule says who may call a route, and gives requests that it accepts from them. Each example is
// `{params, query, body, as}` or a function of the scene that gives one. `as` is for a request
// that would spoil the usual caller, such as signing out.

const rule =
  (audience) =>
  (...examples) => ({
    audience,
    examples: (examples.length > 0 ? examples : [{}]).map((example) =>
      typeof example === 'function' ? example : () => example,
    ),
  });

export const anyone = rule('anyone');
/** Every customer, each of whom sees and changes nothing private of another's. */
export const customers = rule('customers');
/** Only the customer whose thing the request names. */
export const owner = rule('owner');
export const operator = rule('operator');
export const feed = rule('feed');
export const monitor = rule('monitor');

/** An example on the `:id` of what the scene's method `thing` makes. */
export const on = (thing, more) => async (scene) => ({
  params: { id: (await scene[thing]()).id },
  ...more,
});

export const ofAccount = (query) => (scene) => ({ query: { ...scene.account, ...query } });

export const ofApple = (query) => ({ params: { symbol: 'AAPL' }, query });
