import { emailSchema, MAX_PASSWORD_LENGTH, newPasswordSchema, passwordSchema } from '@lts/protocol';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field, type FieldProps } from '@/components/Field';
import { parseRecoveryCode } from '@/domain/account/recoveryCode';
import { BackendError } from '@/domain/ports/backend';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { describeFailure } from '@/features/shell/services/toasts';

export type CredentialName = 'email' | 'password' | 'newPassword' | 'code';
export type Credentials = Record<CredentialName, string>;

interface FieldRule {
  /** The value as the server takes it, or nothing where it cannot be right. */
  read(typed: string): string | null | undefined;
  input: Partial<FieldProps>;
}

const SECRET = { secureTextEntry: true, maxLength: MAX_PASSWORD_LENGTH + 1 };

const RULES: Record<CredentialName, FieldRule> = {
  email: {
    read: (typed) => emailSchema.safeParse(typed).data,
    input: { inputMode: 'email', autoComplete: 'email' },
  },
  password: {
    read: (typed) => passwordSchema.safeParse(typed).data,
    input: { ...SECRET, autoComplete: 'current-password' },
  },
  newPassword: {
    read: (typed) => newPasswordSchema.safeParse(typed).data,
    input: { ...SECRET, autoComplete: 'new-password' },
  },
  code: { read: parseRecoveryCode, input: { autoComplete: 'off', autoCapitalize: 'characters' } },
};

const REFUSED_FIELDS: Record<string, Exclude<CredentialName, 'newPassword'> | undefined> = {
  email_taken: 'email',
  wrong_password: 'password',
  wrong_recovery_code: 'code',
};

interface CredentialsFormProps {
  fields: CredentialName[];
  submitLabel: string;
  isDestructive?: boolean;
  /** Receives the fields that are shown. */
  onSubmit: (credentials: Credentials) => Promise<unknown>;
}

export function CredentialsForm(props: CredentialsFormProps): ReactElement {
  const { fields, submitLabel, isDestructive, onSubmit } = props;
  const strings = useCatalogue();
  const { account } = strings;
  const { control, formState, handleSubmit, setError } = useForm<Credentials>();

  const submit = handleSubmit(async (typed) => {
    const credentials = { ...typed };
    for (const name of fields) credentials[name] = RULES[name].read(typed[name]) ?? '';
    try {
      await onSubmit(credentials);
    } catch (error) {
      const name = error instanceof BackendError ? REFUSED_FIELDS[error.code] : undefined;
      if (!name) return setError('root', { message: describeFailure(error, strings) });
      const hint = name !== 'email' && fields.includes('email') ? account.checkEmail : '';
      setError(name, { message: account.refused[name] + hint });
    }
  });

  return (
    <View className="gap-3">
      {fields.map((name) => (
        <Controller
          key={name}
          name={name}
          control={control}
          shouldUnregister
          defaultValue=""
          rules={{ validate: (typed) => !!RULES[name].read(typed) || account.invalid[name] }}
          render={({ field, fieldState }) => (
            <Field
              label={account.fields[name]}
              value={field.value}
              error={fieldState.error?.message}
              autoCapitalize="none"
              autoCorrect={false}
              onChangeText={field.onChange}
              onSubmitEditing={() => formState.isSubmitting || void submit()}
              {...RULES[name].input}
            />
          )}
        />
      ))}
      {formState.errors.root?.message && (
        <Banner tone="danger" text={formState.errors.root.message} />
      )}
      <Button
        label={submitLabel}
        tone={isDestructive ? 'danger' : undefined}
        isBusy={formState.isSubmitting}
        onPress={submit}
      />
    </View>
  );
}
