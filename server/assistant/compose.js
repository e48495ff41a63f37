import { leadOf } from './tools/findings.js';
import { listOf } from './tools/wording.js';

const MOST_SHOWN = 3;

const distinctBy = (keyOf, items) =>
  items.filter((item, index) => items.findIndex((other) => keyOf(other) === keyOf(item)) === index);

function readingOf(step, { intents, explainers }) {
  if (step.intent === 'explain')
    return listOf(step.explainers.map((id) => `"${explainers.get(id).question}"`));
  if (step.intent === 'unsure' || step.family === 'unsure') return null;
  const { reading, instrument } = intents.get(step.intent);
  return [reading, instrument && listOf(step.symbols)].filter(Boolean).join(', ');
}

/** Any refusal makes the whole answer one. Otherwise a part that was not understood is owned up to. */
const outcomeOf = (findings) =>
  ['declined', 'unsure'].find((name) => findings.some(({ outcome }) => outcome === name)) ??
  'answered';

/** The built-in writer: a paragraph of facts for each step, and all that goes with the text. */
export function compose(steps, findings, content) {
  const told = new Set();
  const isUntold = (fact) => fact && !told.has(fact) && told.add(fact);
  const paragraphs = findings.map((finding) =>
    (findings.length > 1 ? leadOf(finding, findings.length) : finding.facts)
      .filter(isUntold)
      .join(' '),
  );
  const gathered = (part, keyOf) =>
    distinctBy(keyOf, findings.flatMap((finding) => finding[part] ?? []).filter(Boolean));
  const readings = [...new Set(steps.flatMap((step) => readingOf(step, content) ?? []))];
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    outcome: outcomeOf(findings),
    reading: readings.length > 0 ? `Read as: ${readings.join('; ')}` : null,
    sources: gathered('sources', ({ name }) => name),
    cards: gathered('cards', (card) => card.title ?? card.instrument.symbol).slice(0, MOST_SHOWN),
    actions: gathered('actions', ({ label }) => label).slice(0, MOST_SHOWN),
    followUps: gathered('followUps', (question) => question).slice(0, MOST_SHOWN),
  };
}
