// Each rule gives the message for a bad value and nothing for a good one. Forms and routes share them.

const EMAIL = /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/;

export function checkEmail(email) {
  if (email.length > 254 || !EMAIL.test(email.trim())) return 'Enter a valid e-mail address';
}

export function checkPassword(password) {
  if (password.length < 8) return 'Use at least 8 characters';
  if (password.length > 128) return 'Use at most 128 characters';
}

export function checkDisplayName(name) {
  if (name.trim().length === 0) return 'Enter your name';
  if (name.trim().length > 50) return 'Use at most 50 characters';
}
