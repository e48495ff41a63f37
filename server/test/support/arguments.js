import { InvalidArgumentError } from 'commander';

export function wholeNumber(text) {
  if (/^\d{1,7}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number below ten million.');
}
