const NO_EXTRAS = {
  writer: null,
  reading: null,
  cards: [],
  sources: [],
  followUps: [],
  actions: [],
};

export function presentQuestion({ extras, topic, ...question }) {
  return { ...question, ...NO_EXTRAS, ...extras };
}
