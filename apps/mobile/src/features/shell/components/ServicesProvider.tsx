import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/domain/ports/services';
import { InterfaceLangContext, languageTags } from '@/theme/typography';

import { ServicesContext, useWatched } from '../hooks/useServices';
import { queryClient, refreshQueriesOnChange } from '../services/queryClient';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const { nativeLang } = useWatched(services.profile);
  useEffect(() => refreshQueriesOnChange(services.store), [services]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = languageTags[nativeLang];
  }, [nativeLang]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <InterfaceLangContext value={nativeLang}>{children}</InterfaceLangContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
