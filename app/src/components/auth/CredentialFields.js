import { useState } from 'react';
import { FormField, IconButton } from '../kit';

export const EmailField = ({ form }) => (
  <FormField
    form={form}
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
  />
);

export function PasswordField({ form, name = 'password', label = 'Password', isNew, ...props }) {
  const [isShown, setShown] = useState(false);
  return (
    <FormField
      {...{ form, name, label }}
      hint={isNew && 'At least 8 characters'}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      onSubmitEditing={form.submitForm}
      after={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide' : 'Show'}
          color="grey"
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
