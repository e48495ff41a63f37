export const DISCLOSURE = 'Capital at risk. Not investment advice.';

export const SIDE_LABELS = { buy: 'Buy', sell: 'Sell' };

export const ORDER_TYPE_LABELS = {
  market: 'Market',
  limit: 'Limit',
  stop: 'Stop',
  stop_limit: 'Stop-limit',
  iceberg: 'Iceberg',
  enhanced_limit: 'Enhanced limit',
};

export const SESSION_LABELS = {
  regular: 'Regular hours',
  extended: 'Extended hours',
  overnight: '24-hour trading',
};

export const TIF_LABELS = { day: 'Day', gtc: 'Until cancelled' };

export const STATUS_LABELS = {
  pending: 'Pending',
  open: 'Open',
  partially_filled: 'Partly filled',
  filled: 'Filled',
  cancelled: 'Cancelled',
  rejected: 'Rejected',
  expired: 'Expired',
};
