import type { Lang } from '@lts/protocol';
import { type ComponentType, type ReactElement, useContext } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/theme/colors';
import { fontOf } from '@/theme/fonts';
import { InterfaceLangContext } from '@/theme/typography';

import { AppText } from './AppText';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose placeholder says the same. */
  isLabelHidden?: boolean;
  error?: string;
  lang?: Lang;
  /** A sheet passes its own input, which keeps clear of the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

export function Field({
  label,
  isLabelHidden,
  error,
  lang,
  Input = TextInput,
  ...rest
}: FieldProps): ReactElement {
  const interfaceLang = useContext(InterfaceLangContext);
  return (
    <View className="gap-1">
      {!isLabelHidden && (
        <AppText isBold variant="secondary">
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted.ink}
        className={`min-h-12 rounded-2xl border bg-surface px-4 py-3 text-base text-ink ${error ? 'border-danger' : 'border-border'}`}
        style={fontOf(lang ?? interfaceLang)}
        {...rest}
      />
      {!!error && (
        <AppText role="alert" variant="secondary" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}
