import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Panel } from '@/components/Panel';
import { parseServerAddress } from '@/domain/serverAddress';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useProfile, useServices } from '@/features/shell/hooks/useServices';
import { showNotice } from '@/features/shell/services/toasts';
import { BackendError } from '@/domain/ports/backend';

export function ServerAddressForm(): ReactElement {
  const { common, settings } = useCatalogue();
  const services = useServices();
  const form = useForm({ values: { typed: useProfile().serverAddress } });
  const { field, fieldState } = useController({ name: 'typed', control: form.control });

  // The address is kept only once a server has answered there, so that a slip breaks nothing.
  const connect = form.handleSubmit(async ({ typed }) => {
    const refuse = (message: string): void => form.setError('typed', { message });
    const parsed = parseServerAddress(typed);
    if ('problem' in parsed) return refuse(settings.addressProblems[parsed.problem]);
    try {
      await services.backend(parsed.address).health();
      await services.profile.update({ serverAddress: parsed.address });
      showNotice(settings.connected);
    } catch (error) {
      refuse(
        error instanceof BackendError ? settings.addressProblems.unanswered : common.saveFailed,
      );
    }
  });

  return (
    <Panel>
      <Field
        label={settings.serverAddress}
        value={field.value}
        error={fieldState.error?.message}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={300}
        onChangeText={field.onChange}
        onSubmitEditing={() => void connect()}
      />
      <Button
        isCompact
        tone="primary"
        icon="server"
        label={settings.connect}
        isBusy={form.formState.isSubmitting}
        onPress={connect}
      />
    </Panel>
  );
}
