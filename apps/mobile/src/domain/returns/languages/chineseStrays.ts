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
/** These begin a word with the noun or number that follows: 男|主角, 第|三, 全|价. */
const PREFIXES = new Set('男女第全副总');
/** These make a noun of the verb before them: 创建|人, 颁奖|礼. */
const AFTER_VERB = new Set('人者员家师礼证票奖费区馆场处室期量率性');
/** These end a compound with the noun before them: 风云|榜. */
const HEADS = new Set([...AFTER_VERB, ...'榜片谷山湖园院店村镇县路街']);
/** Everyday words that the tokenizer leaves in two halves. */
const SPLIT_WORDS = new Set(
  '来着 天哪 天啊 天呐 多大 多长 多久 多少 很多 好多 不小 不少 不错 不久 边上 上百 上千 上万'.split(
    ' ',
  ),
);
const POINTS = /^[这那哪此该每整首本]$/;
/** The common surnames that are also everyday words. */
const SURNAMES = new Set('张王李陈杨黄周马林高何罗余叶方石金钱毛江白田万');
/** After a verb of one hanzi, these say whether it can be done: 查|不到. */
const POTENTIAL = /^[不得][到了起出来动下上住]$/;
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
  return before?.pos === 'noun' && (word.pos === 'noun' || !after);
}

function isCounted(word: Word, line: Analysis): boolean {
  const before = neighbour(line, word, -1);
  if (!before) return false;
  return before.pos === 'number' || POINTS.test(before.lemma) || /[一两几多少]$/.test(before.lemma);
}

/** Whether two words side by side are the halves of one. */
function areHalves(first: Word | undefined, second: Word | undefined): boolean {
  if (!first || !second || first.text.length > 1) return false;
  if (SPLIT_WORDS.has(first.lemma + second.lemma)) return true;
  return (
    PREFIXES.has(first.lemma) &&
    (first.lemma === '第' || (second.pos === 'noun' && second.text.length === 1))
  );
}

/** The first hanzi of a phrase may end the word before it: 制作|人. */
function endsCompound(word: Word, line: Analysis): boolean {
  if (word.pos !== 'noun' || !HEADS.has(word.lemma)) return false;
  const before = neighbour(line, word, -1);
  if (!before || before.text.length === 1 || COUNT.test(before.lemma)) return false;
  if (before.pos === 'verb') return AFTER_VERB.has(word.lemma);
  return before.pos === 'noun' || before.pos === 'name' || before.pos === 'adjective';
}

/** The last hanzi of a phrase may begin the name or noun after it: 李|伟菘, 男|主角. */
function beginsCompound(word: Word, line: Analysis): boolean {
  const after = word.text.length === 1 ? neighbour(line, word, 1) : undefined;
  if (after?.pos === 'name')
    return word.pos !== 'verb' && !HEADS.has(word.lemma) && isStray(word, line);
  if (!after || !OPEN_CLASSES.has(after.pos) || FREE.has(after.lemma)) return false;
  if (SURNAMES.has(word.lemma) && word.pos !== 'adjective') return !isCounted(word, line);
  return after.pos === 'noun' && PREFIXES.has(word.lemma);
}

/** A longer word may be the rest of a name that began with a surname: 石|城乡. */
function continuesName(word: Word, line: Analysis): boolean {
  const before = word.pos === 'noun' ? neighbour(line, word, -1) : undefined;
  if (before?.pos !== 'noun') return false;
  return SURNAMES.has(before.lemma) && !isCounted(before, line);
}

function completesVerb(word: Word, line: Analysis): boolean {
  const before = POTENTIAL.test(word.lemma) ? neighbour(line, word, -1) : undefined;
  return (
    before?.pos === 'verb' && before.text.length === 1 && !'是想能要会可'.includes(before.lemma)
  );
}

/** One hanzi of a longer title, or of a classical idiom: 《少年|派》, 受|之无愧. */
function isPieceOfTitle(word: Word, line: Analysis): boolean {
  const after = neighbour(line, word, 1);
  if (after?.lemma === '之') return true;
  if (!after && !neighbour(line, word, -1)) return false;
  const start = line.starts[word.from];
  return line.original.lastIndexOf('《', start) > line.original.lastIndexOf('》', start);
}

/** A name or compound that no dictionary lists falls into single hanzi, as 河|井|真|也 does. */
export function cutsUnlistedWord(line: Analysis, range: Range): boolean {
  const [first, last] = [wordAt(line, range.from), wordAt(line, range.to - 1)];
  if (!first || !last) return false;
  if (completesVerb(first, line) || (first !== last && continuesName(first, line))) return true;
  if (first.text.length > 1 && last.text.length > 1) return false;
  if (joinsPrevious(first, line) || joinsNext(last, line)) return true;
  if (first === last && isPieceOfTitle(first, line)) return true;
  if (first === last && FREE.has(first.lemma)) return leansOnWord(first, line);
  if (areHalves(neighbour(line, first, -1), first) || areHalves(last, neighbour(line, last, 1)))
    return true;
  if (endsCompound(first, line) || beginsCompound(last, line)) return true;
  return first === last && isOneHan(first.text) && leansOnWord(first, line);
}
