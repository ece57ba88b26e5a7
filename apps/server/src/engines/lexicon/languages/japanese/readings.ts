import type { Dictionary } from '../../dictionary/Dictionary';
import { type ReadingRule, readingInContext } from '../readingRules';
import type { Piece } from '../word';
import { hasKanji } from './kana';

/** Words that IPADIC reads otherwise than people say them. */
const RULES: Record<string, ReadingRule[]> = {
  日本: [{ reading: 'にほん' }],
  日本人: [{ reading: 'にほんじん' }],
  何: [{ reading: 'なん', after: /^(?:で|だ|の|と(?!も)|て|な)/ }],
  方: [
    { reading: 'かた', before: /(?:[あそこど]の|若い|ある)$/, after: /^(?:は|です|でし|も|に|々)/ },
    { reading: 'ほう', before: /[のたいな]$/, after: /^が/ },
  ],
  辛い: [{ reading: 'からい', after: /^(?:もの|物|料理|食べ|味|カレー|ラーメン)/ }],
  間: [{ reading: 'あいだ', before: /[のるいた]$/, after: /^(?!に合|もな)/ }],
  後: [{ reading: 'あと', before: /(?:^|[のただ、。])$/ }],
  他: [{ reading: 'ほか', before: /(?<!その|\p{sc=Han})$/u, after: /^[のにはも]/ }],
  一昨日: [{ reading: 'おととい' }],
  一昨年: [{ reading: 'おととし' }],
  明後日: [{ reading: 'あさって' }],
};

export function correctReading(pieces: Piece[], at: number, dictionary: Dictionary): Piece {
  const piece = pieces[at]!;
  if (!hasKanji(piece.text)) return piece;
  const reading =
    readingInContext(RULES, pieces, at) ??
    (piece.reading || dictionary.find('ja', piece.text)[0]?.reading);
  return { ...piece, reading: reading ?? '' };
}
