import type { Dictionary } from '../../dictionary/Dictionary';
import { isCommon } from '../../dictionary/entry';
import type { Piece } from '../word';

const E_ROW = 'えけげせてねべめれ';
export const U_ROW = 'うくぐすつぬぶむる';
/** Common words in their own right, yet nearly always meant as "can". */
const MOSTLY_POTENTIAL =
  /^(?:行ける|買える|会える|言える|使える|飲める|話せる|書ける|読める|泳げる|歌える|笑える|作れる)$/;

/** The verb of which a word is the potential form: 行く for 行ける, but nothing for 続ける. */
export function plainVerbOf(word: Piece, dictionary: Dictionary): string | undefined {
  const row = E_ROW.indexOf(word.base.at(-2) ?? '-');
  if (word.pos !== 'verb' || !word.detail.includes('一段') || row < 0) return undefined;
  const plain = word.base.slice(0, -2) + U_ROW[row];
  if (MOSTLY_POTENTIAL.test(word.base)) return plain;
  const isOwnWord = dictionary
    .find('ja', word.base)
    .some((entry) => isCommon(entry) && !/able to|^can /.test(entry.senses[0]!.glosses.join()));
  const isVerb = dictionary.find('ja', plain).some((entry) => entry.wordClass?.startsWith('v5'));
  return isVerb && !isOwnWord ? plain : undefined;
}
