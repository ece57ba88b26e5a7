import type { DictionaryNotes, Lang } from '@lts/protocol';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import type { Card } from '@/domain/cards/card';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { useCardRequest } from '../../hooks/useCardQueue';
import { PartStatus } from '../PartStatus';
import { Labelled } from './Labelled';

interface WordProps {
  text: string;
  reading: string;
  lang: Lang;
}

function Word({ text, reading, lang }: WordProps): ReactElement {
  return (
    <View>
      {!!reading && reading !== text && (
        <AppText variant="caption" tone="muted" lang={lang === 'zh' ? 'en' : lang}>
          {reading}
        </AppText>
      )}
      <AppText variant="header" lang={lang}>
        {text}
      </AppText>
    </View>
  );
}

function Pieces({ pieces, lang }: Pick<DictionaryNotes, 'pieces'> & { lang: Lang }): ReactElement {
  const longest = Math.max(...pieces.map(({ text }) => text.length));
  return (
    <View role="list" className="rounded-xl border border-border bg-background">
      {pieces.map(({ text, reading, meaning, grammar }, index) => (
        <View
          key={index}
          role="listitem"
          className={`flex-row items-center gap-3 px-3 py-2 ${index > 0 ? 'border-t border-border' : ''}`}
        >
          <View className={longest > 3 ? 'w-[45%]' : 'w-1/4 min-w-16'}>
            <Word text={text} reading={reading} lang={lang} />
          </View>
          <View className="min-w-0 flex-1">
            {!!meaning && <AppText variant="secondary">{meaning}</AppText>}
            {!!grammar && (
              <AppText variant={meaning ? 'caption' : 'secondary'} tone="secondary">
                {grammar}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** The rest of the dictionary's entry, folded away. */
function OtherSenses({ senses }: { senses: string[] }): ReactElement {
  const { cards } = useCatalogue();
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="-mb-2 border-t border-border">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-11 flex-row items-center gap-2 active:opacity-70"
      >
        <AppText isBold variant="secondary" tone="primary" className="flex-1">
          {cards.otherSenses(senses.length)}
        </AppText>
        <Icon name={isOpen ? 'fold' : 'unfold'} tone="primary" />
      </Pressable>
      {isOpen &&
        senses.map((sense, index) => (
          <AppText key={index} variant="secondary" className="mb-2 border-l-2 border-border pl-3">
            {sense}
          </AppText>
        ))}
    </View>
  );
}

function Notes({ card, notes }: { card: Card; notes: DictionaryNotes }): ReactElement {
  const { cards } = useCatalogue();
  const { headword, sense, otherSenses, pieces, literal, tone } = notes;
  // Each thing is said once. A gloss mostly lists the senses or the pieces that are shown anyway.
  const isOneWord = !!sense && pieces.length === 1;
  const isGlossCovered =
    otherSenses.length > 0 || card.gloss === sense || (!headword && pieces.length > 0);
  const gloss = isGlossCovered ? '' : card.gloss;
  if (!sense && !gloss && pieces.length === 0)
    return <AppText tone="muted">{cards.notInDictionary}</AppText>;
  return (
    <>
      {headword && headword.text !== card.phrase && (
        <Labelled label={cards.dictionaryForm}>
          <Word {...headword} lang={card.lang} />
        </Labelled>
      )}
      {!!sense && (
        <Labelled label={cards.senseHere}>
          <AppText>{sense}</AppText>
          {isOneWord && !!pieces[0]?.grammar && (
            <AppText variant="secondary" tone="secondary">
              {pieces[0].grammar}
            </AppText>
          )}
        </Labelled>
      )}
      {!!literal && (
        <Labelled label={cards.literally}>
          <AppText>{literal}</AppText>
        </Labelled>
      )}
      {pieces.length > 0 && !isOneWord && (
        <Labelled label={cards.builtFrom}>
          <Pieces pieces={pieces} lang={card.lang} />
        </Labelled>
      )}
      {tone.length > 0 && (
        <Labelled label={cards.tone}>
          <AppText>{tone.join(' · ')}</AppText>
        </Labelled>
      )}
      {!!gloss && (
        <Labelled label={cards.gloss}>
          <AppText variant="secondary">{gloss}</AppText>
        </Labelled>
      )}
      {otherSenses.length > 0 && <OtherSenses senses={otherSenses} />}
    </>
  );
}

export function DictionaryPanel({ card }: { card: Card }): ReactElement {
  const { cards } = useCatalogue();
  const request = useCardRequest(card.id, 'meaning');
  return (
    <Panel testID="dictionary-notes">
      <View className="flex-row">
        <Badge icon="dictionary" tone="secondary" label={cards.fromDictionary} />
      </View>
      {card.notes ? <Notes card={card} notes={card.notes} /> : <PartStatus request={request} />}
    </Panel>
  );
}
