import type { Lang } from '@lts/protocol';
import { reloadAppAsync } from 'expo';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import type { Services } from '@/domain/ports/services';
import { StoreOpenError } from '@/domain/ports/store';
import { catalogues } from '@/strings';
import { loadFonts } from '@/theme/fonts';
import { InterfaceLangContext } from '@/theme/typography';

import { Frame } from './Frame';
import { ServicesProvider } from './ServicesProvider';

interface Adapters {
  openProfile(): Promise<Services['profile']>;
  openServices(profile: Services['profile']): Promise<Services>;
}

type Outcome = { services: Services } | { error: unknown; lang: Lang };

async function launch({ openProfile, openServices }: Adapters): Promise<Outcome> {
  let lang: Lang = 'en';
  try {
    const profile = await openProfile();
    lang = profile.get().nativeLang;
    const [services] = await Promise.all([openServices(profile), loadFonts()]);
    return { services };
  } catch (error) {
    return { error, lang };
  }
}

/** Shows the app once its storage is open, or says why that failed. */
export function Launch({
  adapters,
  children,
}: {
  adapters: Adapters;
  children: ReactNode;
}): ReactElement | null {
  const [outcome, setOutcome] = useState<Outcome>();
  useEffect(() => void launch(adapters).then(setOutcome), [adapters]);
  if (!outcome) return null;
  if ('services' in outcome)
    return <ServicesProvider services={outcome.services}>{children}</ServicesProvider>;

  const { common } = catalogues[outcome.lang];
  const reason =
    outcome.error instanceof StoreOpenError ? outcome.error.reason : 'startFailedDetail';
  return (
    <InterfaceLangContext value={outcome.lang}>
      <Frame>
        <View className="p-4">
          <MessagePanel title={common.startFailed} detail={common[reason]}>
            <Button icon="retry" label={common.retry} onPress={() => void reloadAppAsync()} />
          </MessagePanel>
        </View>
      </Frame>
    </InterfaceLangContext>
  );
}
