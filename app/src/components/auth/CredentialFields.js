import { useState } from 'react';
import { FormField, IconButton } from '../kit';

/** A field whose return key moves on to the input in `nextRef`, if there is one. */
function ChainedField({ nextRef, ...field }) {
  return nextRef ? (
    <FormField
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => nextRef.current.focus()}
      {...field}
    />
  ) : (
    <FormField {...field} />
  );
}

export const NameField = (props) => (
  <ChainedField
    name="displayName"
    label="Your name"
    hint="Shown on your posts in the community"
    autoComplete="name"
    autoCapitalize="words"
    {...props}
  />
);

export const EmailField = (props) => (
  <ChainedField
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
