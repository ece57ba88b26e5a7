import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Section } from '@/components/Section';
import { type Billing, TEST_OUTCOMES } from '@/domain/ports/billing';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useWatched } from '@/features/shell/hooks/useServices';

export function TestSwitch({ testSwitch }: Required<Pick<Billing, 'testSwitch'>>): ReactElement {
  const { purchase } = useCatalogue();
  const chosen = useWatched(testSwitch).outcome;
  const choose = useAction((outcome: typeof chosen) => testSwitch.update({ outcome }));
  return (
    <Section title={purchase.testOutcome}>
      <View
        role="radiogroup"
        aria-label={purchase.testOutcome}
        className="flex-row flex-wrap gap-2"
      >
        {TEST_OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            label={purchase.testOutcomes[outcome]}
            isChosen={outcome === chosen}
            onPress={() => choose.run(outcome)}
          />
        ))}
      </View>
    </Section>
  );
}
