import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';
import { serverNow } from '../../api/server-clock';
import { CountryField } from '../forms/CountryField';
import { DateField, FormField } from '../kit';

export function DetailsStep({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="legalName"
        label="Legal name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <DateField
        label="Date of birth"
        hint="You must be 18 or older"
        value={form.values.dob}
        latest={format(subYears(serverNow(), 18), 'yyyy-MM-dd')}
        error={form.touched.dob && form.errors.dob}
        onChange={(dob) => form.setFieldValue('dob', dob)}
      />
      <CountryField form={form} label="Country of residence" />
      <FormField
        form={form}
        name="taxId"
        label="Tax ID"
        hint="Such as your NRIC, HKID or Social Security number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
