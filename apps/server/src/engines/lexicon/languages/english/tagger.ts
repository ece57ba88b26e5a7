import type { PartOfSpeech } from '@lts/protocol';
import model from 'wink-eng-lite-web-model';
import winkNLP, { type ItsFunction } from 'wink-nlp';

const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  ADJ: 'adjective',
  ADP: 'preposition',
  ADV: 'adverb',
  AUX: 'auxiliary',
  CCONJ: 'conjunction',
  SCONJ: 'conjunction',
  DET: 'determiner',
  INTJ: 'interjection',
  NUM: 'number',
  PART: 'particle',
  PRON: 'pronoun',
  PROPN: 'name',
  VERB: 'verb',
};

export interface Tagged {
  pos: PartOfSpeech;
  /** Missing where the tagger does not know the word. */
  lemma?: string;
}

/** A made-up word of the same shape, which gets the same tag. */
function standIn(word: string): string {
  if (/^\d/.test(word)) return '7';
  if (!/\p{L}/u.test(word)) return /[.?!]/.test(word) ? '.' : ',';
  return (/^\p{Lu}/u.test(word) ? 'Zorb' : 'zorb') + (/(?:ing|ed|ly|s)$/.exec(word)?.[0] ?? '');
}

/** Gives a tag for each word. */
export function loadTagger(): (words: string[]) => Tagged[] {
  const core = (model.core as () => { features: { lexeme: { hash: object } } })();
  const nlp = winkNLP({ ...model, core: () => core }, ['pos']);
  // The tagger keeps each new word that it meets for good, so it is shown none.
  const isKnown = (word: string): boolean =>
    /^[a-z]+$/i.test(word) &&
    word.toLowerCase() in core.features.lexeme.hash &&
    nlp.readDoc(word.toLowerCase()).tokens().length() === 1;
  return (words) => {
    const known = words.map(isKnown);
    const shown = words.map((word, at) =>
      known[at] ? word.charAt(0) + word.slice(1).toLowerCase() : standIn(word),
    );
    const tokens = nlp.readDoc(shown.join(' ')).tokens();
    const tags = tokens.out(nlp.its.pos);
    const lemmas = tokens.out(nlp.its.lemma as ItsFunction<string>);
    return words.map((_, at) => ({
      pos: PARTS_OF_SPEECH[tags[at] ?? ''] ?? 'noun',
      lemma: known[at] ? lemmas[at]?.toLowerCase() : undefined,
    }));
  };
}
