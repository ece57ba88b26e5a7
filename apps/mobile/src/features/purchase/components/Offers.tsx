import type { Balance, PurchaseKind } from '@lts/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { DAY_MS } from '@/domain/days';
import type { Product } from '@/domain/ports/billing';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useServerHealth } from '@/features/shell/hooks/useServerHealth';
import { useServices } from '@/features/shell/hooks/useServices';

const RENEWAL_WINDOW_MS = 7 * DAY_MS;

interface OffersProps {
  products: Product[];
  balance: Balance | null;
  isDisabled: boolean;
  busyKind: PurchaseKind | null;
  onBuy: (kind: PurchaseKind) => void;
}

export function Offers({
  products,
  balance,
  isDisabled,
  busyKind,
  onBuy,
}: OffersProps): ReactElement {
  const { purchase } = useCatalogue();
  const { now } = useServices();
  const formatDate = useDateFormat();
  const hasExplainer = useServerHealth().data?.explainer !== 'none';
  const membership = products.find(({ kind }) => kind === 'membership');
  const endsOn = balance?.memberPeriodEnd && formatDate(Date.parse(balance.memberPeriodEnd), 'PPp');
  const step = balance?.isMember ? 'renew' : balance?.trialUsed ? 'join' : 'trial';
  // A renewal resets the hours, so one made early would throw away most of a month's.
  const msLeft = Date.parse(balance?.memberPeriodEnd ?? '') - now();
  const isTooEarly = step === 'renew' && !!balance?.memberSecondsLeft && msLeft > RENEWAL_WINDOW_MS;
  const { explanations, ...otherBenefits } = purchase.benefits;
  const benefits = [...Object.values(otherBenefits), ...(hasExplainer ? [explanations] : [])];

  const buyButton = (kind: PurchaseKind, label: string): ReactElement => (
    <Button
      key={kind}
      label={label}
      tone={kind === 'membership' ? undefined : 'primary'}
      isBusy={busyKind === kind}
      isDisabled={isDisabled || (busyKind !== null && busyKind !== kind)}
      onPress={() => onBuy(kind)}
    />
  );

  return (
    <>
      <Section title={purchase.packs}>
        <AppText tone="muted">{purchase.aboutPacks}</AppText>
        {products
          .filter(({ kind }) => kind !== 'membership')
          .map(({ kind, price }) => buyButton(kind, purchase.buy(purchase.products[kind], price)))}
      </Section>
      {membership && (
        <Section title={purchase.products.membership}>
          <Panel>
            <AppText variant="header">{purchase.perMonth(membership.price)}</AppText>
            {endsOn && (
              <Banner
                icon="membership"
                tone={balance.isMember ? 'success' : 'muted'}
                text={balance.isMember ? purchase.memberUntil(endsOn) : purchase.endedOn(endsOn)}
              />
            )}
            {benefits.map((benefit) => (
              <View key={benefit} className="flex-row items-center gap-2">
                <Icon name="chosen" tone="success" />
                <AppText className="flex-1">{benefit}</AppText>
              </View>
            ))}
            {!hasExplainer && <Banner tone="muted" text={purchase.noExplainer} />}
            {!isTooEarly && buyButton('membership', purchase.steps[step].action)}
            <AppText variant="secondary" tone="muted">
              {isTooEarly ? purchase.renewLater : purchase.steps[step].terms}
            </AppText>
          </Panel>
        </Section>
      )}
    </>
  );
}
