import type { Dictionary } from '../../dictionary/Dictionary';
import { type Entry, isCommon, isFromPhrasebook, isIdiom } from '../../dictionary/entry';
import type { Vocabulary } from '../../dictionary/Vocabulary';
import { type GrammarPoint, loadGrammar } from '../grammar';
import type { Language } from '../language';
import { joined, preferring, type Word } from '../word';
import { inKanji } from './counters';
import { hasKanji } from './kana';
import { plainVerbOf } from './potential';
import { baseReading, loadJapaneseSplitter } from './splitJapanese';

const CONJUGATING = ['verb', 'adjective', 'other', 'interjection'];
const GRAMMATICAL = ['particle', 'auxiliary', 'suffix'];

const POTENTIAL: GrammarPoint = {
  name: { en: 'potential form: "can"', ja: '可能形', zh: '可能形：能' },
  effect: 'can',
};
const IMPERATIVE: GrammarPoint = { name: { en: 'command form', ja: '命令形', zh: '命令形' } };

/** In kana, only a word that people write so: こと is not 琴. */
function isWrittenSo(entry: Entry, spelling: string): boolean {
  return (
    hasKanji(spelling) ||
    entry.headword === spelling ||
    entry.senses.some((sense) => sense.usage.includes('kana') || sense.isSetPhrase)
  );
}

function wordEntries(word: Word, dictionary: Dictionary, vocabulary: Vocabulary): Entry[] {
  const spelling = plainVerbOf(word, dictionary) ?? inKanji(word.base);
  const found = vocabulary.find('ja', spelling);
  const entries = found.length > 0 ? found : vocabulary.find('ja', word.lemma);
  const conjugates = (entry: Entry): boolean =>
    entry.wordClass?.startsWith(word.detail.includes('五段') ? 'v5' : 'v') ?? false;
  const sounding = preferring(entries, (entry) => entry.reading === baseReading(word));
  const fitting = word.pos === 'verb' ? preferring(sounding, conjugates) : sounding;
  return preferring(fitting, (entry) => isCommon(entry) || isWrittenSo(entry, spelling));
}

function phraseEntries(run: Word[], next: Word | undefined, vocabulary: Vocabulary): Entry[] {
  const last = run.at(-1)!;
  const head = run.slice(0, -1);
  const forms = [
    { spelling: joined(run), reading: joined(run, 'reading') },
    { spelling: joined(head) + last.base, reading: joined(head, 'reading') + baseReading(last) },
  ];
  // Before an ending the last word is a verb, and 気を付け is not the command "Attention!".
  if (last.pos === 'verb' && next?.pos === 'auxiliary') forms.reverse();
  const startsWithWord = !GRAMMATICAL.includes(run[0]!.pos);
  if (last.text === 'ー' || (last.text === 'な' && last.pos === 'auxiliary')) return [];
  // それ and は in a row are seldom the adverb それは, so a word with its grammar must be well known.
  const isWordAndGrammar = run.slice(1).every((word) => GRAMMATICAL.slice(0, 2).includes(word.pos));
  for (const { spelling, reading } of forms) {
    const entries = vocabulary.find('ja', spelling).filter((entry) => {
      const conjugates = entry.senses.some(({ pos }) =>
        pos.some((each) => CONJUGATING.includes(each)),
      );
      if (spelling !== joined(run) && !conjugates) return false;
      const isSetPhrase = entry.senses[0]!.isSetPhrase || entry.headword === spelling;
      if (isFromPhrasebook(entry) && isSetPhrase) return startsWithWord;
      const isKnown = isIdiom(entry) || (isCommon(entry) && !/^(?:verb|pronoun)/.test(run[0]!.pos));
      return (
        startsWithWord &&
        entry.reading === reading &&
        isWrittenSo(entry, spelling) &&
        (isKnown || !isWordAndGrammar)
      );
    });
    if (entries.length > 0) return entries;
  }
  return [];
}

export function loadJapanese(dictionary: Dictionary, vocabulary: Vocabulary): Language {
  return {
    lang: 'ja',
    split: loadJapaneseSplitter(dictionary),
    entriesOf: (run, next) =>
      run.length === 1
        ? wordEntries(run[0]!, dictionary, vocabulary)
        : phraseEntries(run, next, vocabulary),
    grammar: loadGrammar(new URL('./grammar.tsv', import.meta.url)),
    grammarBinds: 'previous',
    inflectionOf(word) {
      if (plainVerbOf(word, dictionary)) return POTENTIAL;
      return word.pos === 'verb' && word.detail.includes('命令') ? IMPERATIVE : undefined;
    },
    opensQuestion: () => false,
    innerWords: () => [],
  };
}
