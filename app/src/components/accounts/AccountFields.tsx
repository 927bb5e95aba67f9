import { RESET_CODE_DIGITS, RESET_CODE_MINUTES, TRIES_PER_CODE } from '@mens-social/core/accounts/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Field, type FieldProps } from '@/components/common/Field';

type Props = Omit<FieldProps, 'label'> & { label?: string };

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function NameField(props: Props): ReactElement {
  return <Field label="Display name" autoComplete="name" autoCapitalize="words" autoCorrect={false} {...props} />;
}

export function EmailField(props: Props): ReactElement {
  return <Field label="Email" inputMode="email" autoComplete="email" {...VERBATIM} {...props} />;
}

/** For a code that came by email. */
export function CodeField(props: Props): ReactElement {
  const hint = `${RESET_CODE_DIGITS} digits, good for ${RESET_CODE_MINUTES} minutes and ${TRIES_PER_CODE} tries`;
  return <Field label="Code" hint={hint} inputMode="numeric" autoComplete="one-time-code" {...props} />;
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
