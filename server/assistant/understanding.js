import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOption } from '@aliquot/core/instruments';
import { loadKnowledge } from './knowledge/load.js';
import { createDirectory } from './plan/directory.js';
import { createExplainerSearch } from './plan/explainer-search.js';
import { createMentionFinder } from './plan/mentions.js';
import { createPlanner } from './plan/planner.js';
import { createReader } from './plan/reader.js';

const NAMES_AT_ONCE = 100;

/** Loads the trained content and learns the listed names. Gives the `planner` and the `content`. */
export async function loadUnderstanding({ settings, log, bus, market: { instruments } }) {
  const knowledge = await loadKnowledge(settings.AI_CACHE_DIR, log);
  const directory = createDirectory(knowledge);
  const unlearnt = new Set();
  const note = (changed) => {
    for (const instrument of changed) if (!isOption(instrument)) unlearnt.add(instrument.symbol);
  };
  bus.subscribe('instruments', note);
  note(instruments.all());

  const mentions = createMentionFinder(knowledge, directory, instruments.get);
  const read = createReader(knowledge, mentions, createExplainerSearch(knowledge));
  return {
    planner: createPlanner(knowledge, read, instruments.get),
    content: {
      intents: knowledge.intents,
      explainers: new Map(knowledge.explainers.map((explainer) => [explainer.id, explainer])),
    },
    resync: () => note(instruments.all()),

    /** Takes in new and renamed instruments, a few at a time so that orders get their turn. */
    async learnNames() {
      for (const symbol of unlearnt) {
        unlearnt.delete(symbol);
        directory.add(instruments.get(symbol));
        if (unlearnt.size % NAMES_AT_ONCE === 0) await nextTurn();
      }
    },
  };
}
