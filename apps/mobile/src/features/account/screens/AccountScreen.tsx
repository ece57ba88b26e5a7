import { type ReactElement, useState } from 'react';

import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { AccountDetails } from '../components/AccountDetails';
import { AccountEntry } from '../components/AccountEntry';
import { useAccount } from '../hooks/useAccount';

export function AccountScreen(): ReactElement {
  const { account } = useCatalogue();
  const query = useAccount();
  // The way in outlasts signing in, since a new account has its recovery code to show.
  const [isEntering, setEntering] = useState(false);
  if (query.data === null && !isEntering) setEntering(true);
  return (
    <Page title={account.title}>
      <Loaded query={query}>
        {(signedIn) =>
          signedIn && !isEntering ? (
            <AccountDetails signedIn={signedIn} />
          ) : (
            <AccountEntry onDone={() => setEntering(false)} />
          )
        }
      </Loaded>
    </Page>
  );
}
