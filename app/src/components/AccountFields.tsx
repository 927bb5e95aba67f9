import { LIMITS } from '@mens-social/core/limits';
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';

type Props = Omit<FieldProps, 'label'> & { label?: string };

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function NameField(props: Props): ReactElement {
  return <Field label="Display name" autoComplete="name" autoCapitalize="words" autoCorrect={false} {...props} />;
}

export function EmailField(props: Props): ReactElement {
  return <Field label="Email" inputMode="email" autoComplete="email" {...VERBATIM} {...props} />;
}

/** `fresh` is for a password being chosen: it states the rule, and lets a password manager suggest one. */
export function PasswordField({ fresh, ...props }: Props & { fresh?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      label="Password"
      secureTextEntry={!shown}
      autoComplete={fresh ? 'new-password' : 'current-password'}
      hint={fresh ? `${LIMITS.passwordMin} characters or more` : undefined}
      trailing={
        <Button
          variant="text"
          label={shown ? 'Hide' : 'Show'}
          accessibilityHint="The password’s characters"
          onPress={() => setShown(!shown)}
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}
