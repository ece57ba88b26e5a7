import type { PartOfSpeech } from '@lts/protocol';
import lindera from 'lindera-wasm-nodejs-ipadic';

import { hasLetterOrDigit, type Piece } from '../word';
import { hasKanji, toHiragana } from './kana';

/** A word that IPADIC lacks has only its surface. */
interface Morpheme {
  surface: string;
  partOfSpeech: string;
  partOfSpeechSubcategory1?: string;
  partOfSpeechSubcategory2?: string;
  conjugationType?: string;
  conjugationForm?: string;
  baseForm?: string;
  reading?: string;
}

/** The first that matches IPADIC's classes wins. */
const PARTS_OF_SPEECH: [RegExp, PartOfSpeech][] = [
  [/^名詞,固有名詞/, 'name'],
  [/^名詞,代名詞/, 'pronoun'],
  [/^名詞,数/, 'number'],
  [/^名詞,(?:接尾|特殊),助動詞語幹|^(?:動詞|形容詞),(?:非自立|接尾)|^助動詞/, 'auxiliary'],
  [/^名詞,接尾/, 'suffix'],
  [/^名詞,形容動詞語幹|^形容詞/, 'adjective'],
  [/^動詞/, 'verb'],
  [/^副詞/, 'adverb'],
  [/^連体詞/, 'determiner'],
  [/^接続詞/, 'conjunction'],
  [/^感動詞|^フィラー/, 'interjection'],
  [/^助詞/, 'particle'],
  [/^接頭詞/, 'prefix'],
];

function partOfSpeech(text: string, detail: string): PartOfSpeech {
  if (!hasLetterOrDigit(text)) return 'punctuation';
  if (/^\d+$/.test(text)) return 'number';
  if (/^[ーっぁぃぅぇぉ]+$/.test(text)) return 'particle';
  if (/^(?:の|ん)$/.test(text) && detail.startsWith('名詞,非自立')) return 'particle';
  return PARTS_OF_SPEECH.find(([classes]) => classes.test(detail))?.[1] ?? 'noun';
}

function toPiece(morpheme: Morpheme): Piece {
  const { surface: text, baseForm: base = text, reading } = morpheme;
  const detail = [
    morpheme.partOfSpeech,
    morpheme.partOfSpeechSubcategory1,
    morpheme.partOfSpeechSubcategory2,
    morpheme.conjugationType,
    morpheme.conjugationForm,
  ].join();
  const sound = hasKanji(text) ? (reading ?? '') : /[ぁ-ー]/.test(text) ? text : '';
  const pos = partOfSpeech(text, detail);
  return { text, base, lemma: base, reading: toHiragana(sound), pos, detail };
}

/** IPADIC often takes いい, "good", for a form of 言う, which only an ending after it would show. */
function withGoodAsAdjective(piece: Piece, at: number, pieces: Piece[]): Piece {
  const isSaying = /^(?:ま[すしせ]|た[いかく]|ながら|そう)/.test(pieces[at + 1]?.text ?? '');
  if (piece.text !== 'いい' || piece.pos !== 'verb' || isSaying) return piece;
  return { ...piece, base: 'いい', lemma: 'いい', pos: 'adjective', detail: '形容詞,自立' };
}

/** 行った is "went", unless it has an object. */
function withGoingAsDefault(piece: Piece, at: number, pieces: Piece[]): Piece {
  if (
    piece.text !== '行っ' ||
    pieces.slice(Math.max(0, at - 2), at).some(({ text }) => text === 'を')
  )
    return piece;
  return { ...piece, base: '行く', lemma: '行く', reading: 'いっ' };
}

export function loadMorphemeSplitter(): (text: string) => Piece[] {
  const builder = new lindera.TokenizerBuilder();
  builder.setDictionary('embedded://ipadic');
  const tokenizer = builder.build();
  return (text) =>
    (tokenizer.tokenize(text) as Morpheme[])
      .map(toPiece)
      .map(withGoodAsAdjective)
      .map(withGoingAsDefault);
}
