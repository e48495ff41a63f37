import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkCountry, countriesLike } from '../src/countries.js';

const codesLike = (typed) => countriesLike(typed).map(({ code }) => code);

test('our markets come first, and the rest by name whatever its accents', () => {
  assert.deepEqual(codesLike('').slice(0, 6), ['SG', 'HK', 'US', 'AF', 'AX', 'AL']);
});

test('a country is found as people call it', () => {
  const asked = { ' Sing': 'SG', 香港: 'HK', '+852': 'HK', usa: 'US', turkey: 'TR', britain: 'GB' };
  for (const [typed, code] of Object.entries(asked)) assert.equal(codesLike(typed)[0], code, typed);
  assert.deepEqual(codesLike('Atlantis'), []);
});

test('only the code of a country passes', () => {
  assert.equal(checkCountry('SG'), undefined);
  assert.equal(checkCountry(''), 'Choose your country');
  assert.match(checkCountry('ZZ'), /not a country/);
});
