import type { PurchaseKind } from '@lts/protocol';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Skeleton } from '@/components/Skeleton';
import { AccountEntry } from '@/features/account/components/AccountEntry';
import { readAccount } from '@/features/account/services/account';
import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServerHealth } from '@/features/shell/hooks/useServerHealth';
import { useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';
import { showNotice, showProblem } from '@/features/shell/services/toasts';

import { BalancePanel } from '../components/BalancePanel';
import { Offers } from '../components/Offers';
import { PurchaseHistory } from '../components/PurchaseHistory';
import { TestSwitch } from '../components/TestSwitch';
import { useBalance } from '../hooks/useBalance';
import { usePurchases } from '../hooks/usePurchases';
import { buy } from '../services/purchases';

export function PurchaseScreen(): ReactElement {
  const { account, common, purchase } = useCatalogue();
  const services = useServices();
  const { billing } = services;
  const { balance, isUnreachable } = useBalance();
  const acceptsTests = useServerHealth().data?.testPurchases;
  const purchases = usePurchases();
  const products = useQuery({ queryKey: queryKeys.products, queryFn: () => billing.getProducts() });
  const owned = useQuery({
    queryKey: queryKeys.entitlements,
    queryFn: () => billing.entitlements(),
  });
  const [chosenKind, setChosenKind] = useState<PurchaseKind | null>(null);
  const [needsAccount, setNeedsAccount] = useState(false);

  const pay = useAction(async (kind: PurchaseKind) => {
    setChosenKind(kind);
    if (!(await readAccount(services))) return setNeedsAccount(true);
    const { status } = await buy(services, kind);
    if (status === 'paid') showNotice(purchase.confirmed);
    else if (status === 'pending') showNotice(purchase.waiting);
    else showProblem(purchase.failed);
  });

  if (needsAccount && chosenKind) {
    const carryOn = (isNewAccount: boolean): void => {
      setNeedsAccount(false);
      // An account that already exists may well hold what its owner was about to buy.
      if (isNewAccount) pay.run(chosenKind);
    };
    return (
      <Page key="account" title={account.title} onBack={() => setNeedsAccount(false)}>
        {!!owned.data?.length && (
          <Banner tone="primary" icon="account" text={purchase.boughtBefore} />
        )}
        <AccountEntry onDone={carryOn} />
      </Page>
    );
  }

  const canBuy = !isUnreachable && (!billing.testSwitch || acceptsTests === true);
  return (
    <Page title={common.screens.purchase}>
      {isUnreachable && <Banner icon="offline" text={purchase.offline} />}
      {balance && <BalancePanel balance={balance} />}
      {!balance && !isUnreachable && <Skeleton label={common.loading} />}
      {purchases.some(({ status }) => status === 'pending') && !pay.isRunning && (
        <Banner icon="balance" text={purchase.pending} />
      )}
      {billing.testSwitch && acceptsTests !== undefined && (
        <Banner
          tone="primary"
          icon="credits"
          text={acceptsTests ? purchase.testOnly : purchase.notSetUp}
        />
      )}
      <Loaded query={products}>
        {(offered) => (
          <Offers
            products={offered}
            balance={balance}
            isDisabled={!canBuy}
            busyKind={pay.isRunning ? chosenKind : null}
            onBuy={pay.run}
          />
        )}
      </Loaded>
      {purchases.length > 0 && <PurchaseHistory purchases={purchases} />}
      {billing.testSwitch && acceptsTests && <TestSwitch testSwitch={billing.testSwitch} />}
    </Page>
  );
}
