import type { Analysis, Word } from '../analysis';
import { surroundings } from '../surroundings';

/** By lemma, the expressions in which a word is no longer itself. A bar stands before the word. */
const SET_PHRASES: [lemmas: string, pattern: RegExp][] = [
  ['言う いう', /(?:そう|と|って)\|[い言]えば|(?:と|って)\|(?:いう|言う(?:か(?!ら)|より|わけ))/],
  ['言う いう', /[こそあど]う\|(?:いう|いった|言うの)|いえ\|いえ|\|いえい/],
  ['行く いく いける', /(?:ないと|[てで]は|[ちじき]ゃ|ければ)\|[い行]け[なま]|わけに[はも]?\|いか/],
  ['行く いく', /(?:うまく|上手く|納得[がの]?)\|い/],
  ['なる', /(?:なければ|なきゃ|なくては|ないと|ねば)\|な[らり]/],
  ['する', /(?:もしか|ひょっと)\|[しす]|(?:どう|そう|こう)\|して(?![いるまた])/],
  ['やる', /[こそあど]う\|やって/],
  ['つく', /に\|ついて(?:[はものお、]|$)/],
  ['ない', /(?:仕方|しかた|しょうが|もったい|とんでも|申し訳)\|な/],
  ['しれる 知れる', /かも\|[し知]れ/],
  ['すむ 済む', /\|すみません/],
  ['初め 始め はじめ 初める 始める', /\|(?:初|始|はじ)めまして/],
  ['思う', /\|思わず/],
  ['変わる', /相\|変わらず/],
  ['少ない', /\|少なからず|\|少なくとも/],
  ['確か', /\|(?:確|たし)かに/],
  // ある has no such form, so this is 合う.
  ['ある', /\|あって(?:[るた]|い[るたなま]|ま[すしせ])/],
  [
    '込む 出す 切る 合う 直す 付く 掛ける 上がる 上げる',
    /[一-龯][いきぎしちびみりえけせてべめれ]\|./,
  ],
  ['玉 たま', /\|たまー?に/],
  ['割 わり', /\|(?:割|わり)(?:と|に|かし)/],
];

const BY_LEMMA = new Map<string, RegExp[]>();
for (const [lemmas, pattern] of SET_PHRASES) {
  for (const lemma of lemmas.split(' '))
    BY_LEMMA.set(lemma, [...(BY_LEMMA.get(lemma) ?? []), pattern]);
}

/** How far a set phrase reaches before a word and from its start, as そういえば does around いえ. */
export function setPhraseAround(text: Analysis, word: Word): [back: number, on: number] | null {
  const patterns = BY_LEMMA.get(word.lemma);
  if (!patterns) return null;
  const { before, after } = surroundings(text, word);
  const marked = `${before}|${word.written}${after}`;
  for (const pattern of patterns) {
    const [back, on] = pattern.exec(marked)?.[0].split('|') ?? [];
    if (on) return [back!.length, on.length];
  }
  return null;
}
