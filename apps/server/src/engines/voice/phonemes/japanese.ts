import type { Token } from '@lts/protocol';

const VOWELS = ['a', 'i', 'ɯ', 'e', 'o'];

/** A row of the kana table, with the consonant that each of its five kana takes. */
const ROWS: [kana: string, consonants: string[]][] = [
  ['あいうえお', ['', '', '', '', '']],
  ['ぁぃぅぇぉ', ['', '', '', '', '']],
  ['かきくけこ', ['k', 'kʲ', 'k', 'k', 'k']],
  ['がぎぐげご', ['ɡ', 'ɡʲ', 'ɡ', 'ɡ', 'ɡ']],
  ['さしすせそ', ['s', 'ɕ', 's', 's', 's']],
  ['ざじずぜぞ', ['ʣ', 'ʥ', 'z', 'ʣ', 'ʣ']],
  ['たちつてと', ['t', 'ʨ', 'ʦ', 't', 't']],
  ['だぢづでど', ['d', 'ʥ', 'z', 'd', 'd']],
  ['なにぬねの', ['n', 'ɲ', 'n', 'n', 'n']],
  ['はひふへほ', ['h', 'ç', 'ɸ', 'h', 'h']],
  ['ばびぶべぼ', ['b', 'bʲ', 'b', 'b', 'b']],
  ['ぱぴぷぺぽ', ['p', 'pʲ', 'p', 'p', 'p']],
  ['まみむめも', ['m', 'mʲ', 'm', 'm', 'm']],
  ['らりるれろ', ['ɾ', 'ɾʲ', 'ɾ', 'ɾ', 'ɾ']],
  ['や-ゆ-よ', ['j', '', 'j', '', 'j']],
  ['ゃ-ゅ-ょ', ['j', '', 'j', '', 'j']],
  ['わゐゔゑを', ['β', '', 'v', '', '']],
];

const KANA = new Map(
  ROWS.flatMap(([kana, consonants]) =>
    [...kana].map((letter, at) => [letter, { consonant: consonants[at]!, vowel: VOWELS[at]! }]),
  ),
);

const MORA = /[^ぁぃぅぇぉゃゅょっんー][ぁぃぅぇぉゃゅょ]?|./gu;
const LENGTHENED: Record<string, string> = {
  a: 'あ',
  i: 'い',
  ɯ: 'う',
  ɨ: 'う',
  e: 'いえ',
  o: 'うお',
};

/** Words that end in, or hold, the particle は. */
const WORDS_WITH_WA =
  /^(こんにち|こんばん|それで|で|に|と|また|もしく|あるい|じつ|まず|ひいて|なら?で|ないし)は$/u;

function moraSound(mora: string): string {
  const first = KANA.get(mora[0]!);
  if (!first) return '';
  const small = KANA.get(mora[1] ?? '');
  const glide = { う: 'β', い: 'j' }[mora[0]!];
  let consonant = small && glide ? glide : first.consonant;
  if (small?.consonant && !/[ʲɕʥʨɲçj]$/u.test(consonant)) consonant += 'ʲ';
  const { vowel } = small ?? first;
  if (small && vowel === 'i' && /^[tdɸvʦ]$/u.test(consonant)) consonant += 'ʲ';
  return consonant + (vowel === 'ɯ' && /[szʦʲɕʥʨɲç]$/u.test(consonant) ? 'ɨ' : vowel);
}

/** ん takes its place in the mouth from the sound after it. */
function nasalBefore(sound: string): string {
  if (/^[mpb]/u.test(sound)) return 'm';
  if (/^[kɡ]/u.test(sound)) return 'ŋ';
  if (/^[ɲʨʥ]/u.test(sound)) return 'ɲ';
  return /^[ntdɾz]/u.test(sound) ? 'n' : 'ɴ';
}

function spokenKana({ reading, pos }: Token): string {
  if (pos === 'particle') return reading.replace(/は$/u, 'わ').replace(/^へ$/u, 'え');
  const canHoldParticle = ['interjection', 'conjunction', 'adverb'].includes(pos);
  return canHoldParticle ? reading.replace(WORDS_WITH_WA, '$1わ') : reading;
}

/** One word's sounds, from its reading in hiragana. */
export function japanesePhonemes(token: Token): string {
  const morae = spokenKana(token).match(MORA) ?? [];
  // The う of 思う is an ending of its own, where that of 今日 only lengthens the vowel.
  const endsInU = token.pos === 'verb' && token.lemma.endsWith('う');
  let sounds = '';
  morae.forEach((mora, at) => {
    const lengthens =
      LENGTHENED[sounds.slice(-1)]?.includes(mora) && !(endsInU && at === morae.length - 1);
    const isVolitional = mora === 'う' && morae.length === 1 && token.pos === 'auxiliary';
    if (mora === 'ー' || lengthens || isVolitional) sounds += 'ː';
    else if (mora === 'っ') sounds += 'ʔ';
    else if (mora === 'ん') sounds += nasalBefore(moraSound(morae[at + 1] ?? ''));
    else sounds += moraSound(mora);
  });
  return sounds;
}
