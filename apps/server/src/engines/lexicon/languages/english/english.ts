import type { Dictionary } from '../../dictionary/Dictionary';
import { type Entry, isFromPhrasebook } from '../../dictionary/entry';
import type { Vocabulary } from '../../dictionary/Vocabulary';
import { type GrammarPoint, loadGrammar } from '../grammar';
import type { Language } from '../language';
import type { Word } from '../word';
import { loadEnglishSplitter } from './splitEnglish';

const CONTENT = ['noun', 'name', 'verb', 'adjective', 'adverb', 'number'];
const POSSESSIVE = /^(?:my|your|his|her|its|our|their)$/;
const OBJECT = /^(?:it|them|me|you|him|her|us|this|that|things?|everything|something)$/;
const PARTICLE = /^(?:up|down|out|off|on|in|over|back|away|through|around|together)$/;

const named = (en: string, ja: string, zh: string): GrammarPoint => ({ name: { en, ja, zh } });
const INFLECTIONS: [pos: string, ending: RegExp, point: GrammarPoint][] = [
  ['noun', /./, named('plural', '複数形', '复数')],
  ['verb', /ing$/, named('-ing form', '-ing 形', '-ing 形式')],
  ['verb', /s$/, named('present, after he, she or it', '三人称単数現在形', '第三人称单数')],
  ['verb', /./, named('past tense or participle', '過去形・過去分詞', '过去式或过去分词')],
  ['adjective', /er$/, named('comparative', '比較級', '比较级')],
  ['adjective', /est$/, named('superlative', '最上級', '最高级')],
];

/** A phrase may inflect at either end, hold a possessive, or part around its object. */
function spellingsOf(words: Word[]): string[] {
  const said = words.map((word) => word.detail);
  const [first, last] = [words[0]!.lemma, words.at(-1)!.lemma];
  const opening = [first, ...said.slice(1)];
  const isParted = words.length === 3 && OBJECT.test(said[1]!) && PARTICLE.test(last);
  return [
    said,
    opening,
    [...said.slice(0, -1), last],
    opening.map((word) => (POSSESSIVE.test(word) ? "one's" : word)),
    opening.map((word, at) => (at > 0 && OBJECT.test(word) ? 'someone' : word)),
    ...(isParted ? [[first, last]] : []),
  ].map((spelling) => spelling.join(' '));
}

/** WordNet lists many rows of small words that are seldom meant as one: "do it", "and how". */
function isMeantAsOne({ senses }: Entry, words: Word[], next?: Word): boolean {
  const [first, last] = [words[0]!, words.at(-1)!];
  const isAttested = senses.some((sense) => sense.uses);
  const content = words.filter((word) => CONTENT.includes(word.pos)).length;
  if (['conjunction', 'number'].includes(first.pos) || /^(?:to|the|an?)$/.test(last.lemma))
    return false;
  if (senses.every((sense) => ['noun', 'name'].includes(sense.pos[0]!))) {
    return content > 1 && (first.pos !== 'verb' || last.detail.endsWith('ing'));
  }
  if (!senses.some((sense) => sense.pos.includes('verb'))) {
    return (
      content > 0 && (isAttested || content > 1 || words.length > 2 || first.pos === 'preposition')
    );
  }
  // "Making full sentences" has an adjective, and "hear things out of context" has "out of".
  if (
    (last.pos === 'adjective' && next?.pos === 'noun') ||
    (last.lemma === 'out' && next?.lemma === 'of')
  )
    return false;
  if (/^(?:be|do|have)$/.test(first.lemma) || last.pos === 'pronoun') return false;
  // In "live in Paris" the small word belongs to what follows.
  const hasObject = next !== undefined && next.pos !== 'punctuation';
  return !(hasObject && /^(?:in|on|at|by|with|for)$/.test(last.lemma));
}

function entriesOf(run: Word[], next: Word | undefined, vocabulary: Vocabulary): Entry[] {
  const words = run.filter((word) => word.text !== '-');
  if (run.length === 1) {
    const [{ lemma, detail, pos }] = run as [Word];
    const entries = vocabulary.find('en', lemma);
    // WordNet has no small words, only things that are spelled like them: "it", "who", "us".
    if (!CONTENT.includes(pos) || lemma.length === 1) {
      const known = entries.filter(isFromPhrasebook);
      return known.length > 0 || pos !== 'preposition' ? known : entries;
    }
    const asSaid =
      detail === lemma
        ? []
        : vocabulary
            .find('en', detail)
            .filter(({ senses }) => pos !== 'verb' || senses.some(({ cue }) => cue));
    return [...asSaid, ...entries];
  }
  if (words.length < 2 || run[0]!.text === '-' || run.at(-1)!.text === '-') return [];
  // "You know" is a filler, unless it goes on to say what is known.
  const hasObject = /^(?:wh.*|how|if|that|the|an?)$/.test(next?.lemma ?? '');
  if (words.length === 2 && words[0]!.pos === 'pronoun' && words[1]!.lemma !== 'mean' && hasObject)
    return [];
  // In "so that's it" the second word is a subject.
  if (words.at(-1)!.lemma === 'that' && next?.lemma === 'be') return [];
  const solid = run.length > words.length ? [words.map((word) => word.detail).join('')] : [];
  const spellings = spellingsOf(words);
  // A greeting does not inflect: "saw you" is no goodbye.
  const isGreeting = ({ senses }: Entry): boolean => senses[0]!.pos[0] === 'interjection';
  const isInflected = words[0]!.pos === 'verb' && words[0]!.detail !== words[0]!.lemma;
  return [...new Set([...spellings, ...solid])]
    .flatMap((spelling) => vocabulary.find('en', spelling))
    .filter((entry) => !isInflected || !isGreeting(entry) || entry.headword === spellings[0])
    .filter((entry) => isFromPhrasebook(entry) || isMeantAsOne(entry, words, next));
}

export function loadEnglish(dictionary: Dictionary, vocabulary: Vocabulary): Language {
  return {
    lang: 'en',
    split: loadEnglishSplitter(dictionary),
    entriesOf: (run, next) => entriesOf(run, next, vocabulary),
    grammar: loadGrammar(new URL('./grammar.tsv', import.meta.url)),
    grammarBinds: 'next',
    inflectionOf: ({ detail, lemma, pos }) =>
      detail === lemma
        ? undefined
        : INFLECTIONS.find(([wordPos, ending]) => wordPos === pos && ending.test(detail))?.[2],
    opensQuestion(words) {
      const [first, second] = words.filter((word) => word.lemma !== 'not');
      return (
        first?.pos === 'auxiliary' && /^(?:i|you|we|they|he|she|there)$/.test(second?.lemma ?? '')
      );
    },
    innerWords: () => [],
  };
}
