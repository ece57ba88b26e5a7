import type { TranslatedBy } from '@lts/protocol';

import type { TypedField } from '../cards/card';
import type { Progress } from '../review/progress';
import type { RecordedCard } from './cardRecord';
import { fieldsOf, higherRanked } from './ranking';

type Content = Omit<RecordedCard, keyof Progress | 'id'>;

const TYPED_FIELDS: TypedField[] = ['phrase', 'reading', 'translation', 'note'];
const QUALITY: Record<TranslatedBy, number> = { dictionary: 1, speech: 2, model: 3 };
const qualityOf = (by: TranslatedBy | null): number => (by ? QUALITY[by] : 0);

/** Drops what a card says about a wording that has lost. */
function forWording(card: RecordedCard, wording: Pick<Content, 'phrase' | 'normPhrase'>): Content {
  if (card.phrase === wording.phrase) return card;
  const respelled = {
    ...card,
    tokens: [],
    ruby: [],
    reading: null,
    typedAt: { ...card.typedAt, reading: undefined },
  };
  if (card.normPhrase === wording.normPhrase) return respelled;
  return {
    ...respelled,
    translation: card.translationBy ? '' : card.translation,
    translationBy: null,
    isWordByWord: false,
    gloss: null,
    notes: null,
    explanation: null,
  };
}

/** Typed fields go by latest edit. Of what the server sent, each keeps the best that either has. */
export function mergeContent(first: RecordedCard, second: RecordedCard): Content {
  const wordingRank = (card: Content): number[] => [card.typedAt.phrase ?? 0, -card.createdAt];
  const wording = higherRanked(
    first,
    second,
    wordingRank,
    fieldsOf('phrase', 'normPhrase', 'lang'),
  );
  const [a, b] = [forWording(first, wording), forWording(second, wording)];

  function best<Key extends keyof Content>(
    rankOf: (card: Content) => (number | boolean | undefined)[],
    ...keys: Key[]
  ): Pick<Content, Key> {
    return higherRanked(a, b, (card) => [...rankOf(card), card.updatedAt], fieldsOf(...keys));
  }

  const source = fieldsOf<Content, Extract<keyof Content, `source${string}`>>(
    'sourceSessionId',
    'sourceSegmentId',
    'sourceSnippet',
    'sourcePhraseStart',
    'sourcePhraseEnd',
    'sourceTranslation',
    'sourceTranslationBy',
    'sourceTitle',
    'sourceSpokenAt',
  );
  // A line that was blanked on one device must not come back from another.
  const sameLineRank = (card: Content): number[] => [
    Number(!card.sourceSnippet),
    card.typedAt.phrase ?? 0,
    qualityOf(card.sourceTranslationBy),
    card.updatedAt,
  ];
  const isSameLine = a.sourceSegmentId === b.sourceSegmentId;

  const typedAt: Content['typedAt'] = {};
  for (const field of TYPED_FIELDS) {
    const latest = Math.max(a.typedAt[field] ?? 0, b.typedAt[field] ?? 0);
    if (latest) typedAt[field] = latest;
  }

  return {
    ...wording,
    ...higherRanked(a, b, isSameLine ? sameLineRank : wordingRank, source),
    ...best((card) => [card.tokens.length > 0], 'tokens'),
    ...best((card) => [card.typedAt.reading, card.reading !== null], 'reading', 'ruby'),
    ...best(
      (card) => [card.typedAt.translation, !!card.translation, qualityOf(card.translationBy)],
      'translation',
      'translationBy',
      'isWordByWord',
    ),
    ...best((card) => [card.notes !== null, card.gloss !== null], 'gloss', 'notes'),
    ...best((card) => [card.explanation !== null], 'explanation'),
    ...best((card) => [card.typedAt.note, card.note !== null], 'note'),
    typedAt,
    createdAt: Math.min(a.createdAt, b.createdAt),
    updatedAt: Math.max(a.updatedAt, b.updatedAt),
  };
}
