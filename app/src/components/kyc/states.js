/** How each `kycState` is told to the customer. */
export const KYC_STATES = {
  none: {
    icon: 'rocket-outline',
    title: 'Open a live account',
    message: 'It takes a few minutes and a photo of your ID.',
    action: 'Open live account',
  },
  pending: {
    icon: 'time-outline',
    title: 'Account under review',
    message: 'We are checking your details, and will tell you as soon as you can trade.',
    action: 'See status',
  },
  approved: {
    icon: 'shield-checkmark-outline',
    title: 'Your live account is open',
    message: 'Make a deposit, and you can invest from USD 1.',
  },
  rejected: {
    icon: 'alert-circle-outline',
    title: 'Application not approved',
    message: 'You can put it right and apply again at once.',
    action: 'See why',
  },
};
