import fc from 'fast-check';

const nested = (depth) => Array.from({ length: depth }).reduce((inner) => [{ inner }], 1);

const MISTYPED = [
  ...[undefined, null, true, false, 0, -1, 1.5, 1e21, [], [[]], ['a', 'b'], [null], {}],
  ...[{ length: 1e9 }, { $gt: '' }, { toString: 1 }, JSON.parse('{"__proto__": {"a": 1}}')],
  ...[nested(10), nested(200)],
];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\ufeff', '\u202eabc', 'a\r\nBcc: b@example.com'],
  ...["'", '"', '\\', '\\u0000', '%', '$1', '$$', ' $viewer', ':id', '?', "'); --", '../..'],
  ...['__proto__', 'constructor', 'toString', 'null', '<b>', '😀', '腾讯', 'ß'.repeat(20), 'ZZ'],
  ...[64, 199, 2000, 5000].map((length) => '龍x'.repeat(length).slice(0, length)),
  ...['not-a-uuid', '00000000-0000-7000-8000-000000000000', '999999999999999_x', '~', '0_'],
];
const DECIMALS = [
  ...['0', '0.00', '0.000000000001', '0.001', '1', '007', '1000000', '999999999999999'],
  ...['999999999999999.999999999999', '9'.repeat(400), '-1', '-0', '-999999999999999', '+1'],
  ...['1e9', '1e999999999', '.5', '5.', '1,000', '１２', 'NaN', 'Infinity', '0x10'],
];
const INTEGERS = [0, 1, 200, 201, 1e6, 2 ** 31, 1e14, 2 ** 53, 2 ** 63];
const DATES = [
  ...['2027-02-29', '2027-13-01', '0000-01-01', '1900-01-01', '1969-12-31', '2027-01-07'],
  ...['2028-02-29', '2999-12-31', '9999-12-31', '+275760-09-13', '07/01/2027'],
];
const INSTANTS = DATES.flatMap((date) =>
  ['00:00:00+23:59', '23:59:59.999999999-23:59', '24:00:60Z'].map((time) => `${date}T${time}`),
);

const ANY_KIND = [...MISTYPED, ...TEXTS];

/** The values that are likeliest to get past a field's shape, by its JSON Schema. */
export function edgesOf(schema) {
  const { type, format, pattern = '', items, prefixItems, anyOf } = schema;
  if (anyOf) return anyOf.flatMap(edgesOf);
  if (schema.enum) return schema.enum;
  if (prefixItems) return edgesOf(prefixItems[0]).map((value) => prefixItems.map(() => value));
  if (items) return edgesOf(items).flatMap((value) => [[value], [value, value]]);
  const byKind = {
    date: DATES,
    'date-time': INSTANTS,
    integer: INTEGERS,
    boolean: [true, false],
    null: [null],
  };
  return byKind[format ?? type] ?? (pattern.includes('\\d{1,15}') ? DECIMALS : TEXTS);
}

export const badValueFor = (schema) =>
  fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...edgesOf(schema)) },
    { weight: 2, arbitrary: fc.constantFrom(...ANY_KIND) },
    { weight: 1, arbitrary: fc.jsonValue({ stringUnit: 'binary' }) },
  );
