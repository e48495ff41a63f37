import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { Output, generateText } from 'ai';
import { faultOf } from './check.js';
import { WRITE_ROUND, planRound } from './prompts.js';

const QUOTED = /“[^”]*”/g;
const QUOTE_MARK = /\[quote [A-Z]\]/g;

const isNotUnderstood = ({ intent, reason }) =>
  ['unsupported', 'off_topic'].includes(intent) ||
  ['several_readings', 'no_explainer', 'no_instrument'].includes(reason);

const wordsOf = (text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
const numbersOf = (text) => text.replaceAll(',', '').match(/\d+(\.\d+)?/g) ?? [];

/** A true restatement shares some word with the question, and brings no number of its own. */
const restates = (restated, original) =>
  wordsOf(restated).some((word) => wordsOf(original).includes(word)) &&
  numbersOf(restated).every((number) => numbersOf(original).includes(number));

/** Swaps outsiders' words for marks, so that nothing planted in them can instruct the model. */
function withoutQuotes(text) {
  const quotes = new Map();
  const facts = text.replace(QUOTED, (quote) => {
    const mark = `[quote ${String.fromCharCode(65 + quotes.size)}]`;
    quotes.set(mark, quote);
    return mark;
  });
  return { facts, quotes };
}

/** The language model that the operator hosts. Whatever goes wrong with it, its rounds give null. */
export function createModel({ settings, log }, { intents }) {
  const provider = createOpenAICompatible({
    name: 'operator',
    baseURL: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
    supportsStructuredOutputs: true,
  });
  const model = provider(settings.AI_MODEL);
  const PLAN_ROUND = planRound(intents);

  function begin(question) {
    const abortSignal = AbortSignal.timeout(Math.ceil(settings.AI_TIMEOUT_SECONDS * 1000));

    async function ask({ schema, ...round }, data) {
      const request = { ...round, model, abortSignal, temperature: 0, maxRetries: 0 };
      try {
        const prompt = JSON.stringify({ question, ...data });
        const result = await generateText({
          ...request,
          prompt,
          output: Output.object({ schema }),
        });
        return result.output;
      } catch (error) {
        // The error itself holds the prompt, which holds the customer's figures.
        log.warn({ error: error.name, status: error.statusCode }, 'The model gave no usable reply');
        return null;
      }
    }

    return {
      /** `[{tool, question}]`, where the built-in steps show that the question was not understood. */
      async plan(steps, { symbol, topic }) {
        if (!steps.every(isNotUnderstood)) return null;
        const inView = topic?.symbols.join(' ') || symbol;
        const reply = await ask(PLAN_ROUND, { inView });
        const isFaithful = reply?.calls.every((call) =>
          restates(call.question, `${question} ${inView ?? ''}`),
        );
        return isFaithful ? reply.calls : null;
      },

      /** The facts in the model's own words, once they have passed the check. */
      async write(text) {
        const { facts, quotes } = withoutQuotes(text);
        const draft = (await ask(WRITE_ROUND, { facts }))?.answer.trim();
        if (!draft) return null;
        const isGarbled =
          /[^\n\P{C}]/u.test(draft) ||
          !(draft.match(QUOTE_MARK) ?? []).every((mark) => quotes.has(mark));
        const fault = isGarbled ? 'garbled text' : faultOf(draft, facts);
        if (fault) log.warn({ fault }, "The model's draft was dropped");
        return fault ? null : draft.replace(QUOTE_MARK, (mark) => quotes.get(mark));
      },
    };
  }

  return { begin };
}
