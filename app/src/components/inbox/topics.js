export const TOPIC_LOOKS = {
  orders: { icon: 'receipt-outline', label: 'Orders', detail: 'Fills, expiries and rejections' },
  finalDay: {
    icon: 'alarm-outline',
    label: 'Final-day reminders',
    detail: 'Open orders and options on their last trading day',
  },
  autoInvest: {
    icon: 'repeat-outline',
    label: 'Auto-invest',
    detail: 'Skipped runs and paused plans',
  },
  assistant: { icon: 'sparkles-outline', label: 'Assistant', detail: 'An answer is ready' },
  community: { icon: 'chatbubbles-outline', label: 'Community', detail: 'News of your posts' },
  account: {
    icon: 'wallet-outline',
    label: 'Account',
    detail: 'Funding, dividends, splits and exercised options',
  },
};
