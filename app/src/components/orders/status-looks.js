import { STATUS_LABELS } from '@aliquot/core/orders/labels';
import { tones } from '../../theme';

const LOOKS = {
  pending: { tone: 'warning', icon: 'time' },
  open: { tone: 'warning', icon: 'hourglass' },
  partially_filled: { tone: 'warning', icon: 'pie-chart' },
  filled: { tone: 'good', icon: 'checkmark-circle' },
  cancelled: { tone: 'quiet', icon: 'close-circle' },
  rejected: { tone: 'bad', icon: 'alert-circle' },
  expired: { tone: 'quiet', icon: 'timer' },
};
const AWAITING_LABELS = { cancel: 'Cancelling', amend: 'Amending' };

/** How an order's status is shown: `{label, icon, tone, color}`. */
export const lookOf = ({ status, awaiting }) => ({
  ...LOOKS[status],
  color: tones[LOOKS[status].tone].text,
  label: AWAITING_LABELS[awaiting] ?? STATUS_LABELS[status],
});
