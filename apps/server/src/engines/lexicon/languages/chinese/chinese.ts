import type { Dictionary } from '../../dictionary/Dictionary';
import { type Entry, isFromPhrasebook, isIdiom } from '../../dictionary/entry';
import type { Vocabulary } from '../../dictionary/Vocabulary';
import { loadGrammar } from '../grammar';
import type { Language } from '../language';
import { joined, preferring, type Word } from '../word';
import { isName, nameEntry, soundsForeign } from './names';
import { segment } from './segment';
import { classify, splitChinese } from './splitChinese';

const SHORTEST_COMPOUND = 3;
const BETWEEN_VERB_AND_OBJECT = /^(?=.)[了过着]?(?:个|[我你他她]们?的?)?$/;
const ASPECT_MARKER = /^[了过着个]$/;

/** A verb and its object with something between them: 见过面, 放我鸽子. */
function partedVerb(run: Word[], vocabulary: Vocabulary): Entry[] {
  const [verb, object, between] = [run[0]!, run.at(-1)!, joined(run.slice(1, -1))];
  if (verb.pos !== 'verb' || object.pos !== 'noun' || !BETWEEN_VERB_AND_OBJECT.test(between))
    return [];
  return vocabulary
    .find('zh', verb.text + object.text)
    .filter(
      (entry) =>
        entry.senses[0]?.pos.includes('verb') && (ASPECT_MARKER.test(between) || isIdiom(entry)),
    );
}

function entriesOf(run: Word[], next: Word | undefined, vocabulary: Vocabulary): Entry[] {
  // 还可以 is "not bad", but 还可以去 is "can also go".
  if (
    run.length > 1 &&
    run.at(-1)!.pos === 'auxiliary' &&
    run[0]!.text !== '不' &&
    next?.pos === 'verb'
  )
    return [];
  if (next?.text === '·' && soundsForeign(run)) return [nameEntry(run)];
  const entries = vocabulary.find('zh', joined(run)).filter(({ senses }) => senses.length > 0);
  if (entries.length === 0 && isName(run, vocabulary)) return [nameEntry(run)];
  if (run.length === 1) return preferring(entries, ({ reading }) => reading === run[0]!.reading);
  // 好的 is "okay", but 好的演员 is "a good actor".
  if (run.at(-1)!.text === '的' && next?.pos === 'noun') return [];
  const parted = entries.length === 0 ? partedVerb(run, vocabulary) : [];
  if (parted.length > 0) return parted;
  // The segmenter has weighed every listed word already, and passed over the others.
  const isLong = joined(run).length >= SHORTEST_COMPOUND;
  return entries.filter((entry) => isFromPhrasebook(entry) || isIdiom(entry) || isLong);
}

function innerWords(
  word: Word,
  isForced: boolean,
  dictionary: Dictionary,
  vocabulary: Vocabulary,
): Word[] {
  const syllables = word.reading.split(' ');
  const isCompound =
    syllables.length >= (isForced ? 2 : SHORTEST_COMPOUND) || /^[不没]./.test(word.text);
  if (!isCompound || word.pos === 'name') return [];
  if (word.text.length !== word.end - word.start || word.text.endsWith('儿')) return [];
  let end = word.start;
  const texts = segment(word.text, dictionary, word.text);
  // A lone character has so many senses that only a well-known one can be explained.
  const isPlain = (text: string): boolean =>
    text.length > 1 || vocabulary.find('zh', text).some(isFromPhrasebook) || /[不没]/.test(text);
  const hasImage = dictionary.find('zh', word.text).some((entry) => entry.literal);
  if (!hasImage && !(isForced ? texts.every(isPlain) : isPlain(texts[0]!))) return [];
  return texts.map((text) => {
    const reading = syllables.splice(0, [...text].length).join(' ');
    const piece = { ...word, text, base: text, lemma: text, reading, detail: 'inner' };
    const start = end;
    end += text.length;
    const isSuffix =
      end === word.end &&
      vocabulary
        .find('zh', text)
        .some(({ senses }) => senses.some((s) => s.isSetPhrase && s.pos[0] === 'suffix'));
    return {
      ...piece,
      start,
      end,
      pos: isSuffix ? 'suffix' : classify(piece, dictionary.find('zh', text)),
    };
  });
}

export function loadChinese(dictionary: Dictionary, vocabulary: Vocabulary): Language {
  return {
    lang: 'zh',
    split: (text) => splitChinese(text, dictionary),
    entriesOf: (run, next) => entriesOf(run, next, vocabulary),
    grammar: loadGrammar(new URL('./grammar.tsv', import.meta.url)),
    grammarBinds: 'next',
    inflectionOf: () => undefined,
    opensQuestion: () => false,
    innerWords: (word, isForced) => innerWords(word, isForced, dictionary, vocabulary),
  };
}
