import { clausesOf, halvesOf, isQuestion, isTerseRequest, joinsRequests } from './clauses.js';
import { BACK_REFERENCE, isElliptical } from './follow-up.js';
import { chooseIntent } from './intent.js';
import { stepOf } from './step.js';
import { THRESHOLDS } from './weights.js';

const MOST_STEPS = 3;

/** "Ok", "what happened?": no keyword, no instrument, and no rule that determines an intent. */
const lacksSubject = ({ choice, reading }) =>
  reading.meanings.length === 0 &&
  choice.confidence < 1 &&
  !(reading.mentions.length > 0 && isQuestion(reading));

/** Small talk, or a tail such as "what does that mean?", which has no subject of its own. */
function isAside(part) {
  const { id, family } = part.choice.intent;
  const lacksExplainer = family === 'explaining' && part.reading.explainers.ids.length === 0;
  return family === 'unsure' || id === 'abilities' || lacksExplainer || lacksSubject(part);
}

const isDeclined = ({ choice }) => choice.intent.family === 'declined' && choice.isSure;
const isSureOfPart = ({ choice }) => choice.confidence >= THRESHOLDS.clause;
/** Equal for parts that ask for the same explanation, and unique for any other part. */
const getExplainerKey = (part) =>
  part.choice.intent.family === 'explaining' ? part.reading.explainers.ids.join() : part;
const symbolsIn = ({ mentions }) => mentions.flatMap(({ symbols }) => symbols);

/** A clause such as "can I cancel it?" takes its subject from the rest of the question. */
function chooseExplainers(clause, whole) {
  const isSelfContained = clause.explainers.isDefinition || !BACK_REFERENCE.test(clause.text);
  const [preferred, fallback] = isSelfContained ? [clause, whole] : [whole, clause];
  return preferred.explainers.ids.length > 0 ? preferred.explainers : fallback.explainers;
}

/** What a later question inherits from a step. One that asked for more waits to be completed. */
export const topicOf = (step) => (step.intent === 'unsure' ? (step.pending ?? null) : step);

/** Turns questions into steps. `asked` is `{symbol, topic, today}`: its page, and what came before. */
export function createPlanner({ intents }, read, instrumentOf) {
  function situationOf({ symbol, topic: last }, whole) {
    const topic =
      last && !['unsure', undefined].includes(last.family ?? last.intent) && !last.explainers
        ? last
        : null;
    const earlier = last?.symbols.length > 0 ? last.symbols : [symbol].filter(Boolean);
    const inView = earlier.filter(instrumentOf);
    const hasInstrument = inView.length + whole.mentions.length > 0;
    const followsExplainer = last?.intent === 'explain';
    return { intents, instrumentOf, topic, followsExplainer, inView, hasInstrument };
  }

  function partOf(typed, asked, situation) {
    const reading = read(typed, asked);
    return { reading, choice: chooseIntent(intents, reading, situation) };
  }

  /** "Price and P/E of Apple" is two requests, and "Apple and Nvidia this year" is one. */
  function halved(part, asked, situation) {
    if (
      isDeclined(part) ||
      !joinsRequests(part.reading.typed) ||
      /\b(between|if|compare|which|rank)\b|^why .*STOCK.* and STOCK/.test(part.reading.text)
    )
      return [part];
    for (const texts of halvesOf(part.reading.typed)) {
      const halves = texts.map((typed) => partOf(typed, asked, { ...situation, topic: null }));
      const stands = (half) =>
        half.choice.confidence >= THRESHOLDS.conjunct &&
        !isAside(half) &&
        !isElliptical(half.reading) &&
        (isQuestion(half.reading) || isTerseRequest(half.reading));
      const [one, other] = halves.map(({ choice }) => choice.intent);
      const isOneRequest = [part.choice.intent, one, other].some(
        ({ id, family }) => family === 'explaining' || id === 'trade_request',
      );
      if (halves.every(stands) && one !== other && !isOneRequest) return halves;
    }
    return [part];
  }

  function requestsIn(whole, asked, situation) {
    const clauses = clausesOf(whole.reading.typed);
    if (clauses.length <= 1) return halved(whole, asked, situation);
    // "Sell 10 Apple, what do I get?" supposes a trade, and does not ask for one.
    const isSupposed =
      whole.choice.intent.family === 'sizing' &&
      /^(buy|sell|dump|cash out)\b/.test(whole.reading.text);
    if (isSupposed) return [whole];
    return clauses
      .map((typed, index) =>
        // A later clause refers to the clauses before it, not to the previous question.
        index === 0
          ? partOf(typed, asked, situation)
          : partOf(
              typed,
              { ...asked, topic: null },
              { ...situation, topic: null, followsExplainer: false },
            ),
      )
      .filter((part, index) => {
        if (isElliptical(part.reading))
          return index > 0 && /^(and|what about|how about)\b/.test(part.reading.text);
        const isListed = joinsRequests(whole.reading.typed) && isTerseRequest(part.reading);
        return (isListed || isQuestion(part.reading)) && !isAside(part) && isSureOfPart(part);
      })
      .flatMap((part) => halved(part, asked, situation));
  }

  /** Each part follows the one before it, and the first may use a name that comes later. */
  function stepsOf(parts, whole, situation) {
    const named = symbolsIn(whole.reading);
    const unlisted = whole.reading.mentions.filter(({ symbols }) => symbols.length === 0);
    let current = { ...situation, inView: named.length > 0 ? named : situation.inView };
    return parts.slice(0, MOST_STEPS).map(({ reading, choice }) => {
      const follows = current.topic && isElliptical(reading);
      const chosen = follows ? chooseIntent(intents, reading, current) : choice;
      const mentions =
        reading.mentions.length === 0 && chosen.intent.instrument ? unlisted : reading.mentions;
      const step = stepOf({ ...reading, mentions }, chosen, current);
      const inView = step.symbols.length > 0 ? step.symbols : current.inView;
      current = { ...current, topic: step.explainers ? null : topicOf(step), inView };
      return step;
    });
  }

  return {
    plan(question, asked) {
      const reading = read(question, asked);
      const situation = situationOf(asked, reading);
      const whole = { reading, choice: chooseIntent(intents, reading, situation) };
      const parts = requestsIn(
        whole,
        { ...asked, symbol: symbolsIn(reading)[0] ?? asked.symbol },
        situation,
      );
      const refused = parts.find(isDeclined);
      const isOneExplainer = new Set(parts.map(getExplainerKey)).size === 1;
      if (parts.length > 1 && !isOneExplainer && (refused || !isDeclined(whole)))
        return stepsOf(parts, whole, situation);

      // One request, though the sentences around it may name its instrument or its amount.
      const [only = whole] = parts;
      const isSurer = whole.choice.confidence > only.choice.confidence && !isAside(whole);
      // A trailing "what went wrong?" alone classifies as a price move, even after an order is described.
      const describesOrder = whole.choice.intent.family === 'orders' && whole.choice.isSure;
      const best =
        (isSurer || describesOrder || isDeclined(whole)) && !isDeclined(only) ? whole : only;
      const explainers = chooseExplainers(only.reading, reading);
      const mentions = best.reading.mentions.length > 0 ? best.reading.mentions : reading.mentions;
      const slots = { ...reading.slots, ...best.reading.slots };
      return [stepOf({ ...reading, explainers, mentions, slots }, best.choice, situation)];
    },

    /**
     * Makes steps of a model's `[{tool, question}]`. Gives null if they bring in an instrument that
     * the customer did not mean.
     */
    adopt(calls, question, asked) {
      const whole = read(question, asked);
      const situation = situationOf(asked, whole);
      const parts = calls.map((call) => ({
        reading: read(call.question, asked),
        choice: { intent: intents.get(call.tool), isSure: true },
      }));
      const meant = [...symbolsIn(whole), ...situation.inView];
      const steps = stepsOf(parts, { reading: whole }, { ...situation, topic: null });
      return steps.every(({ symbols }) => symbols.every((each) => meant.includes(each)))
        ? steps
        : null;
    },
  };
}
