import { useState } from 'react';
import { FormField, IconButton } from '../kit';

/** Props that make a field's return key move on to the input that `ref` holds. */
export const leadsTo = (ref) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => ref.current.focus(),
});

export const NameField = (props) => (
  <FormField
    name="displayName"
    label="Your name"
    hint="Shown on your posts in the community"
    autoComplete="name"
    autoCapitalize="words"
    {...props}
  />
);

export const EmailField = (props) => (
  <FormField
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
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
