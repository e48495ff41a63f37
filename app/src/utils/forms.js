import { parseTypedNumber } from '@aliquot/core/typed-number';
import { string } from 'yup';

const LOCAL_DECIMAL_MARK = (1.5).toLocaleString().includes(',') ? ',' : '.';

/** What was typed in a number field as a decimal string, or null. */
export const readNumber = (typed) => parseTypedNumber(typed ?? '', LOCAL_DECIMAL_MARK);

/** A decimal as text for a number field, which `readNumber` reads back unchanged. */
export const writeNumber = (value) => String(value ?? '').replace('.', LOCAL_DECIMAL_MARK);

/** A yup field that follows a `core` rule, which gives the message for a bad value. */
export const ruledBy = (rule) =>
  string().test((value, { createError }) => {
    const message = rule(value ?? '');
    return message ? createError({ message: () => message }) : true;
  });
