import { formatCount } from '@aliquot/core/format';

export const formatDaysLeft = (days) => (days === 0 ? 'today' : formatCount(days, 'day'));
