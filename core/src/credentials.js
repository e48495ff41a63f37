// Each rule gives the message for a bad value and nothing for a good one. Forms and routes share them.

export const CODE_DIGITS = 6;

const ADULT_YEARS = 18;
const OLDEST_YEARS = 120;
const EMAIL = /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/;
// Control characters, and the marks that reverse or reorder the text around them.
const UNSEEN = /[^ -~\u00a0-\u2027\u202f-\u2065\u206a-\uffff]/;
// U+2800, the blank Braille pattern, renders as a space but is in neither class.
const BLANK = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;
const BIC = /^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}([A-Z\d]{3})?$/;

/** A code or a number without the spaces, dashes and full-width forms that people type. */
export const compact = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[\s./()\u2010-\u2015-]/g, '')
    .toUpperCase();

/** Whether a text shows nothing, though it may hold characters. */
export const isBlank = (text) => BLANK.test(text);

/** An address as it is kept. Chinese keyboards type its letters and marks at full width. */
export const tidyEmail = (typed) =>
  typed.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase();

export function checkEmail(typed) {
  const email = tidyEmail(typed);
  if (email.length > 254 || !EMAIL.test(email) || UNSEEN.test(email))
    return 'Enter a valid e-mail address';
}

export function checkPassword(password) {
  if (password.length < 8) return 'Use at least 8 characters';
  if (password.length > 128) return 'Use at most 128 characters';
}

export function checkCode(code) {
  const digits = compact(code);
  if (digits.length !== CODE_DIGITS || /\D/.test(digits))
    return `Enter the ${CODE_DIGITS}-digit code`;
}

const nameRule = (ifEmpty, most) => (name) => {
  if (isBlank(name)) return ifEmpty;
  if (name.trim().length > most) return `Use at most ${most} characters`;
  if (UNSEEN.test(name.trim())) return 'This holds an invisible character. Type it afresh';
};

export const checkDisplayName = nameRule('Enter your name', 50);
export const checkLegalName = nameRule('Enter your name as it is on your ID', 200);
export const checkBankName = nameRule('Enter the name of your bank', 100);

export function checkBirthDate(dob, today) {
  if (!dob) return 'Enter your date of birth';
  const hasHadBirthday = today.slice(-5) >= dob.slice(-5);
  const age = Number(today.slice(0, -6)) - Number(dob.slice(0, -6)) - (hasHadBirthday ? 0 : 1);
  if (age < 0 || age > OLDEST_YEARS) return 'Check the year of your birth';
  if (age < ADULT_YEARS) return `You must be ${ADULT_YEARS} or older to open a live account`;
}

export function checkTaxId(taxId) {
  // Mexican and Finnish numbers can hold the three signs.
  if (!/^[A-Z\dÑ&+]{5,30}$/.test(compact(taxId)))
    return 'Enter a tax ID of 5 to 30 letters and digits';
}

export function checkAccountNumber(number) {
  if (!/^(?=.*\d)[A-Z\d]{6,34}$/.test(compact(number))) {
    return 'Enter an account number or IBAN of 6 to 34 characters';
  }
}

export function checkSwiftCode(code) {
  if (!BIC.test(compact(code))) return 'Enter a SWIFT code of 8 or 11 characters, such as DBSSSGSG';
}
