const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** A list repeats its field, as a form or a query does. */
const pairsOf = (fields = {}) =>
  Object.entries(fields).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((each) => [name, each]),
  );

const searchOf = (fields) =>
  new URLSearchParams(pairsOf(fields).map(([name, value]) => [name, asText(value)]));

export function multipartOf(fields) {
  const form = new FormData();
  for (const [name, value] of pairsOf(fields)) {
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : asText(value));
  }
  return form;
}

const ENCODERS = {
  'multipart/form-data': multipartOf,
  'application/x-www-form-urlencoded': (fields, { csrf }) => searchOf({ csrf, ...fields }),
};

export function urlOf({ path }, { params, query }) {
  const segmentOf = (name) => encodeURIComponent(asText(params[name] ?? '').toWellFormed());
  return `${path.replace(/:(\w+)/g, (_, name) => segmentOf(name))}?${searchOf(query)}`;
}

/** Sends `{params, query, body, headers}` in the form that the route takes. Gives the whole reply. */
export function send(caller, route, request) {
  const encode = ENCODERS[route.accepts?.[0]] ?? ((fields) => fields);
  const payload = route.body && encode(request.body ?? {}, caller);
  return caller.request(
    route.method.toUpperCase(),
    urlOf(route, request),
    payload,
    request.headers,
  );
}
