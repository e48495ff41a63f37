import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { readListings } from '../../../dev/simulator/listings/index.js';
import { createEngine } from '../../assistant/engine.js';
import { readDictionary, trainingExamples } from '../../assistant/knowledge/build.js';
import { readContent } from '../../assistant/knowledge/content.js';
import { SEEKS_ADVICE } from '../../assistant/language/cues.js';
import { startHarness } from '../support/harness.js';
import { setScene } from './scene.js';

const { explainers, intents, lexicon } = readContent();
const MARKET_WORDS = ['hong', 'singapore'];
const BROKEN = /undefined|\bnull\b|NaN|Infinity|\[object/;

let harness, engine, mei, newcomer;
before(async () => {
  harness = await startHarness();
  [mei, newcomer] = [await setScene(harness), await harness.trader()];
  engine = await createEngine(harness.context);
});
after(() => harness.stop());

const answerTo = (question, { user, accountId } = mei, symbol = null) =>
  engine.answer({ question, userId: user.id, accountId, symbol });

test('each explainer has its own name, and answers its own question', async () => {
  assert.equal(new Set(explainers.map(({ id }) => id)).size, explainers.length);
  const misread = [];
  for (const { question } of explainers) {
    const { extras } = await answerTo(question, mei, 'AAPL');
    if (extras.reading !== `Read as: "${question}"`) misread.push([question, extras.reading]);
  }
  assert.deepEqual(misread, []);
});

test('no training example names a popular stock, which would make its name an ordinary word', () => {
  const exampleWords = new Set(
    trainingExamples({ intents, explainers }).flatMap(({ text }) => text.split(/\W+/)),
  );
  const englishWords = new Set(readDictionary());
  const shadowedNames = readListings()
    .filter(({ type, isPopular }) => type === 'stock' && isPopular)
    .flatMap(({ symbol, name }) => [symbol.toLowerCase(), name.split(/\W/)[0].toLowerCase()])
    .filter((word) => exampleWords.has(word) && !englishWords.has(word))
    .filter((word) => !lexicon.wordlikeNames.has(word) && !MARKET_WORDS.includes(word));
  assert.deepEqual(shadowedNames, []);
});

test('the advice rule matches no example of an answerable intent', () => {
  const refusedExamples = intents
    .filter(({ family }) => !['declined', 'unsure'].includes(family))
    .flatMap(({ examples }) => examples)
    .filter((example) => SEEKS_ADVICE.test(example));
  assert.deepEqual(refusedExamples, []);
});

test('every tool copes with an index, an option, a bare listing and an empty account', async () => {
  const symbols = ['AAPL', '^SPX', 'AAPL270115C00210000', 'D05.SI'];
  for (const { examples } of intents) {
    for (const [index, example] of examples.filter((_, at) => at % 7 === 0).entries()) {
      const [symbol, other] = [index, index + 1].map((at) => symbols[at % symbols.length]);
      const question = example.replace('STOCK', symbol).replaceAll('STOCK', other);
      const { answer } = await answerTo(question, index % 3 ? mei : newcomer).catch((cause) => {
        throw new Error(question, { cause });
      });
      assert.doesNotMatch(answer, BROKEN, question);
    }
  }
});

test('no jumble of words, figures and signs makes it fail', async () => {
  const words = `apple 700 ^SPX buy sell cost afford lots shares call put breakeven rsi since if
    falls monthly at in usd hkd tick top day years ago ytd open holidays fees 0 -5 0.0000001 1e9
    99999999999999999999 $0 0% 500% 31/2 29/2/2028 1900 9999 "" <b> STOCK constructor 株 💥 ? , and`;
  const jumbles = fc.array(fc.constantFrom(...words.split(/\s+/)), { minLength: 1, maxLength: 8 });
  const isAnswered = async (jumble) =>
    assert.doesNotMatch((await answerTo(jumble.join(' '))).answer, BROKEN);
  await fc.assert(fc.asyncProperty(jumbles, isAnswered), { seed: 5, numRuns: 400 });
});
