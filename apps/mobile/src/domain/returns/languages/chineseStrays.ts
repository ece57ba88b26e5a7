import { type Analysis, gapBefore, neighbour, type Range, type Word, wordAt } from '../analysis';
import { isOneHan } from './han';

const OPEN_CLASSES = new Set(['noun', 'name', 'verb', 'adjective', 'adverb']);
/** The everyday verbs and small words that may stand beside any other word. */
const FREE = new Set(
  '是有吃喝看听说读写买卖去来到做玩唱找查帮让叫用带拿问爱请坐走穿学等送换不没别很太也都还就才又再挺最更真只已曾刚先好多几每第谁啥此该男女',
);
const PLACES = new Set('上下里中内外前后');
/** What follows one of these is a unit or a measure word. */
const COUNT = /\d$|^(?:多少|几)$/;
const NAME_DOT = /[·・•]/;

/** One hanzi that the tokenizer may have left over from a word that it does not know. */
function isStray(word: Word | undefined, line: Analysis): boolean {
  if (!word || !OPEN_CLASSES.has(word.pos) || FREE.has(word.lemma)) return false;
  return isOneHan(word.text) && !COUNT.test(neighbour(line, word, -1)?.lemma ?? '');
}

function joinsPrevious(word: Word, line: Analysis): boolean {
  if (!isStray(word, line) || PLACES.has(word.lemma)) return false;
  const before = neighbour(line, word, -1);
  return before ? isStray(before, line) : NAME_DOT.test(gapBefore(line, word.from));
}

function joinsNext(word: Word, line: Analysis): boolean {
  if (!isStray(word, line)) return false;
  if (PLACES.has(word.lemma) && neighbour(line, word, -1)) return false;
  const after = neighbour(line, word, 1);
  return after ? joinsPrevious(after, line) : NAME_DOT.test(gapBefore(line, word.to));
}

/** The head of a compound (风云|榜), a surname (杨|德昌), or an adverb with nothing to qualify. */
function leansOnWord(word: Word, line: Analysis): boolean {
  const [before, after] = [neighbour(line, word, -1), neighbour(line, word, 1)];
  if (!isStray(word, line))
    return word.pos === 'adverb' && !after && before?.text.length === 1 && word.text !== '不';
  if (PLACES.has(word.lemma)) return false;
  if (after?.pos === 'name' && word.pos !== 'verb') return true;
  if (before?.pos === 'name') return word.pos === 'noun' || !after;
  return before?.pos === 'noun' && (word.pos === 'noun' || (word.pos === 'verb' && !after));
}

/** A name or compound that no dictionary lists falls into single hanzi, as 河|井|真|也 does. */
export function cutsUnlistedWord(line: Analysis, range: Range): boolean {
  const [first, last] = [wordAt(line, range.from), wordAt(line, range.to - 1)];
  if (!first || !last) return false;
  if (joinsPrevious(first, line) || joinsNext(last, line)) return true;
  return first === last && isOneHan(first.text) && leansOnWord(first, line);
}
