import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { MessagePanel } from '@/components/MessagePanel';
import { Section } from '@/components/Section';
import { StatTiles } from '@/components/StatTiles';
import { formatMinutes } from '@/domain/duration';
import { openCard } from '@/features/cards/services/cardSheet';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import type { Week } from '../services/readWeek';

export function WeekSummary({ week }: { week: Week }): ReactElement {
  const { recap, returns } = useCatalogue();
  const { listenedSeconds, savedCount, returnCount, settledCount, oftenHeard } = week;
  const minutes = formatMinutes(listenedSeconds);
  return (
    <>
      <StatTiles
        stats={[
          { icon: 'listen', tone: 'primary', figure: minutes, caption: recap.minutes },
          { icon: 'save', tone: 'secondary', figure: `${savedCount}`, caption: recap.saved },
          { icon: 'gold', tone: 'gold', figure: `${returnCount}`, caption: recap.returns },
          { icon: 'settled', tone: 'success', figure: `${settledCount}`, caption: recap.settled },
        ]}
      />
      {listenedSeconds + savedCount + returnCount + settledCount === 0 && (
        <MessagePanel title={recap.empty} detail={recap.emptyDetail} />
      )}
      {oftenHeard.length > 0 && (
        <Section title={recap.cameBack}>
          {oftenHeard.map(({ cardId, phrase, lang, count }) => (
            <ListRow
              key={cardId}
              icon="gold"
              tone="gold"
              title={phrase}
              titleLang={lang}
              detail={returns.times(count)}
              onPress={() => openCard(cardId)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
