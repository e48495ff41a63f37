// The forms on a queue's cards. `field` is the one input that a form asks for.

export const approve = (label, field) => ({ decision: 'approved', label, field });

export const reject = (label) => ({
  decision: 'rejected',
  label,
  isRefusal: true,
  field: { name: 'reason', label: 'Reason, shown to the customer', value: '' },
});
