// Customers turn alerts on and off by topic. A notification's topic follows from how its kind begins.
const KIND_PREFIXES = {
  orders: ['order_'],
  finalDay: ['final_day', 'option_reminder'],
  autoInvest: ['auto_invest_'],
  assistant: ['ai_'],
  community: ['community_'],
  // Last, and so it takes every other kind.
  account: [''],
};

export const TOPICS = Object.keys(KIND_PREFIXES);

export const topicOf = (kind) =>
  TOPICS.find((topic) => KIND_PREFIXES[topic].some((prefix) => kind.startsWith(prefix)));
