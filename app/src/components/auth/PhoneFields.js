import { string } from 'yup';
import { FormField } from '../kit';
import { CountryField } from '../forms/CountryField';

export const PHONE_VALUES = { country: 'SG', phone: '' };
export const PHONE_RULES = { phone: string().trim().required('Enter your phone number') };

export const PhoneFields = ({ form }) => (
  <>
    <CountryField form={form} label="Country" withCallingCode />
    <FormField form={form} name="phone" label="Phone number" inputMode="tel" autoComplete="tel" />
  </>
);
