import pLimit from 'p-limit';
import { againstRule, notFound } from '../../server/platform/refusal.js';
import { createBoard } from './board.js';
import { loadMemory } from './memory.js';
import { createQuoting } from './quoting.js';
import { ratesAt } from './rates.js';
import { createFilling } from './research/index.js';
import { createTimeline } from './timeline.js';

const BEAT_MS = 1000;
const RATES_EVERY_MS = 20_000;
/** A longer wait between beats is a gap: the clock was moved, or the machine slept. */
const LONGEST_BEAT_MS = 4000;
const PRICE_RANGE = { lowest: 0.01, highest: 1_000_000 };

/** A market whose prices are a seeded function of the time, published through the feed's services. */
export async function create(context) {
  const { clock, market, log } = context;
  const memory = await loadMemory(context);
  if (memory.state.clockAheadMs > 0) clock.set(Date.now() + memory.state.clockAheadMs);

  const timeline = createTimeline(market.calendar);
  const board = createBoard(context, { timeline, memory });
  const quoting = createQuoting(context, { timeline, board });
  const filling = createFilling(context, { timeline, board, memory, quoting });
  const inTurn = pLimit(1);
  let [lastBeatMs, lastRatesMs] = [-Infinity, -Infinity];
  let timer;

  const isAfterGap = () => clock.now() - lastBeatMs > LONGEST_BEAT_MS;

  // Work that falls due as the clock jumps reads prices before the next beat.
  market.quotes.onDemand((symbols) => isAfterGap() && quoting.publishSome(symbols));

  async function beat() {
    await board.offerGreyListing();
    if (isAfterGap()) quoting.publishAll();
    else quoting.publishBeat();
    filling.catchUp(isAfterGap());
    lastBeatMs = clock.now();
    if (lastBeatMs - lastRatesMs < RATES_EVERY_MS) return;
    await market.rates.save(ratesAt(lastBeatMs));
    lastRatesMs = lastBeatMs;
  }

  function beatInTurn() {
    if (inTurn.activeCount > 0) return;
    inTurn(beat).catch((error) => log.error({ err: error }, 'The simulator missed a beat'));
  }

  /** Moves a price to the tick at or below `price`, from where it wanders on. */
  async function movePrice(symbol, price) {
    if (!board.tapes.has(symbol)) throw notFound('Simulated listing');
    if (!(Number(price) >= PRICE_RANGE.lowest && Number(price) <= PRICE_RANGE.highest)) {
      const message = 'Enter a price from 0.01 to 1,000,000';
      throw againstRule({ code: 'price', field: 'price', message });
    }
    quoting.move(board.tapes.get(symbol), Number(price));
    await memory.save();
  }

  return {
    service: {
      movePrice,
      /** Resolves once history, news and reports have caught up with the clock. */
      whenFilled: filling.whenFilled,
      /** A listing's yearly volatility, as a fraction. */
      volatilityOf: (symbol) => board.tapes.get(symbol)?.listing.volatility,
      /** The listings that have options, each with its `symbol`, `volatility` and `isPopular`. */
      optionable: () =>
        Array.from(board.tapes.values(), ({ listing }) => listing).filter(
          ({ isOptionable }) => isOptionable,
        ),
    },

    async start() {
      await board.open();
      await inTurn(beat);
      timer = setInterval(beatInTurn, BEAT_MS);
    },

    async settle() {
      memory.state.clockAheadMs = clock.aheadMs();
      await memory.save();
      if (!isAfterGap()) return;
      await inTurn(beat);
      await context.books.settle();
    },

    async stop() {
      clearInterval(timer);
      await inTurn(filling.stop);
      await memory.save();
    },
  };
}
