const login = (name, details) => ({
  email: `${name}@aliquot.example`,
  password: `sample-${name}`,
  ...details,
});

export const LOGINS = {
  beginner: login('beginner', {
    role: 'Beginner',
    displayName: 'Mei Tan',
    has: 'Lite mode and a fresh demo account',
  }),
  trader: login('trader', {
    role: 'Pro trader',
    displayName: 'Arjun Nair',
    phone: '+6581234567',
    has: 'A funded live account with trades, a watchlist and a plan. Phone +65 8123 4567',
  }),
  applicant: login('applicant', {
    role: 'Applicant',
    displayName: 'Chloe Wong',
    has: 'A live account under review',
  }),
  operator: login('operator', { role: 'Operator', has: 'The back office' }),
};
