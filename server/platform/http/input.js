import { z } from 'zod';
import { againstRule, malformed } from '../refusal.js';

const UNITS = { string: ' characters', array: ' items' };

/** Finishes a sentence that begins with the field's name. */
function complaintOf(issue) {
  const unit = UNITS[issue.origin] ?? '';
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined ? 'is required' : `must be of type ${issue.expected}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'too_big':
      return `must be ${issue.inclusive ? 'at most' : 'under'} ${issue.maximum}${unit}`;
    case 'too_small':
      return `must be ${issue.inclusive ? 'at least' : 'over'} ${issue.minimum}${unit}`;
    case 'unrecognized_keys':
      return `cannot have "${issue.keys[0].slice(0, 40)}"`;
    default:
      return 'is not valid';
  }
}

function read(shape, value, rowNumber) {
  const { success, data, error } = shape.safeParse(value, { error: complaintOf });
  if (success) return data;

  const [{ path, message, params }] = error.issues;
  const row = rowNumber ? `Row ${rowNumber}: ` : '';
  const field = path.join('.') || undefined;
  if (params?.isRule) throw againstRule({ code: 'invalid', message: row + message, field });
  throw malformed(`${row}${field ?? (row ? 'it' : 'The request')} ${message}`, field);
}

/**
 * Parses a value with a zod shape, or refuses it, naming the first bad row and field. A list is
 * read a row at a time, because zod would gather the faults of all its rows.
 */
export const readInput = (shape, value) =>
  shape instanceof z.ZodArray && Array.isArray(value)
    ? value.map((row, index) => read(shape.element, row, index + 1))
    : read(shape, value);
