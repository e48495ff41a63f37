import { STATUS_LABELS } from '@aliquot/core/orders/labels';
import { tones } from '../../theme';

const LOOKS = {
  pending: { ...tones.warning, icon: 'time' },
  open: { ...tones.warning, icon: 'hourglass' },
  partially_filled: { ...tones.warning, icon: 'pie-chart' },
  filled: { ...tones.good, icon: 'checkmark-circle' },
  cancelled: { ...tones.quiet, icon: 'close-circle' },
  rejected: { ...tones.bad, icon: 'alert-circle' },
  expired: { ...tones.quiet, icon: 'timer' },
};
const AWAITING_LABELS = { cancel: 'Cancelling', amend: 'Amending' };

/** How an order's status is shown: `{label, icon, text, ground}`. */
export const lookOf = ({ status, awaiting }) => ({
  ...LOOKS[status],
  label: AWAITING_LABELS[awaiting] ?? STATUS_LABELS[status],
});
