import type { Lang, PartOfSpeech } from '@lts/protocol';
import fc from 'fast-check';

import { selectableWords } from '@/domain/cards/words';
import { drawnSpans } from '@/domain/returns/drawnSpans';
import { Matcher } from '@/domain/returns/Matcher';
import type { TokenisedText } from '@/domain/returns/wording';
import { normalise } from '@/domain/text/normalise';

const POS: Record<string, PartOfSpeech> = {
  v: 'verb',
  x: 'auxiliary',
  p: 'particle',
  a: 'adjective',
  i: 'interjection',
  N: 'name',
};

/** Tokens are split by a space or a bar, each as `text:lemma:pos:reading`; a noun by default. */
function tokenised(lang: Lang, notation: string): TokenisedText {
  const result: TokenisedText = { lang, text: '', tokens: [] };
  for (const part of notation.split(/( )|\|/).filter(Boolean)) {
    const [text = '', lemma, pos = '', reading = ''] = part.split(':');
    const start = result.text.length;
    result.text += text;
    if (text === ' ') continue;
    result.tokens.push({
      start,
      end: result.text.length,
      lemma: lemma || text.toLowerCase(),
      pos: POS[pos] ?? (normalise(text) ? 'noun' : 'punctuation'),
      reading,
    });
  }
  return result;
}

function goldIn(line: TokenisedText, ...phrases: TokenisedText[]) {
  const matcher = new Matcher();
  phrases.forEach((phrase, index) => matcher.put({ cardId: String(index), ...phrase }));
  return matcher.find(line);
}

function textsOf(line: TokenisedText, spans: { start: number; end: number }[]) {
  return spans.map(({ start, end }) => line.text.slice(start, end));
}

const ROWS: Record<Lang, [phrase: string, line: string, gold: string | null][]> = {
  en: [
    ['heads up', 'the heads|-|up|!', 'heads-up'],
    ['email', 'an e|-|mail', 'e-mail'],
    ['setup', 'we set up', 'set up'],
    ['client', "the client|'s budget", 'client'],
    ['oh well', 'Oh::i|, well', 'Oh, well'],
    ['Mr Smith', 'ask Mr|. Smith', 'Mr. Smith'],
    ['rain', 'train|. Rain', 'Rain'],
    ['bring up', 'she brought:bring:v up', 'brought up'],
    ['wrap up', 'we are wrapping up', 'wrapping up'],
    ['ask::v', 'worth asking them', 'asking'],
    ['art', 'we start', null],
    ['well', "we|'ll see", null],
    ['is', "it is|n't", null],
    ['maybe', 'it may be', null],
    ['35', 'up 3.5', null],
    ['IT', 'like it', null],
    ['work out', 'to work|. Out of time', null],
    ['work out', 'to work|, out of time', null],
    ['work out', 'he worked:work:v|. Out', null],
    ['meet::v', 'the meeting room', null],
    ['called:call:v', 'a call', null],
    ['set::v', 'the set|-|up', null],
    ['well', 'a well|-|known fact', 'well'],
    ['doing:do:v', 'what do::x you think', null],
    ['leave::v', 'two rooms left:leave:v', null],
    ['leave::v', 'she left:leave:v', 'left'],
    ['have::v to', 'we had:have:v to go', 'had to'],
  ],
  ja: [
    ['カード', 'ｶｰﾄﾞ|で::p', 'ｶｰﾄﾞ'],
    ['会議', '会議室', '会議'],
    ['弁当', 'お弁当', '弁当'],
    ['サーバー', 'サーバ|が::p', 'サーバ'],
    ['間に合う::v', '間に合い:間に合う:v|まし:ます:x|た::x|ね::p', '間に合いました'],
    ['忙しかっ:忙しい:a|た::x', '忙しい::a', '忙しい'],
    ['お疲れ様:::おつかれさま', 'お::p:お|疲れ:::つかれ|さま', 'お疲れさま'],
    ['出来る::v:できる', 'でき:できる:v:でき|ます::x', 'できます'],
    ['パン', 'パンフレット', null],
    ['タイ::N', '帰り:帰る:v|たい::x', null],
    ['京都', '東京|都', null],
    ['大人', '大人しい::a', null],
    ['日中:::にっちゅう', '一日中:::いちにちじゅう', null],
    ['行う::v', '行き:行く:v|ます::x', null],
    ['機会:::きかい', '機械:::きかい', null],
    ['市内:::しない', 'し:する:v|ない::x', null],
    ['やっ:やる:v|て::p|みる::x', 'やっ:やる:v|た::x', null],
    ['売る::v', '初|売り:売る:v|に::p', null],
    ['揚げる::v', 'から|揚げ:揚げる:v|！', null],
    ['慣れる::v:なれる', 'なれ:慣れる:v:なれ|た::x', null],
    ['合っ:合う:v:あっ|て::p:て', 'あっ:ある:v:あっ|て::p:て', null],
    ['掛ける::v:かける', 'かけ:かける:v:かけ|た::x', 'かけた'],
    ['言う::v:いう', 'そう|いえ:言う:v:いえ|ば::p', null],
    ['言う::v:いう', 'そう|言っ:言う:v:いっ|た::x', '言った'],
    ['行く::v', '見|ない::x|と::p|いけ:行く:v|ない::x', null],
    ['殻|機動', '攻|殻|機動|隊', null],
  ],
  zh: [
    ['河', '是::v|河|井|真|也', null],
    ['地:::dì', '高兴::a|地::p:de|走::v', null],
    ['问题', '没问题', '问题'],
    ['没问题', '沒:没|問題:问题', '沒問題'],
    ['玩', '玩儿', '玩'],
    ['不好意思', '不 好 意思', '不 好 意思'],
    ['天真', '今天|真的', null],
    ['个人', '一|个|人', null],
    ['好意', '不好意思', null],
    ['会', '开会', null],
    ['还:::huán', '还:::hái|没', null],
    ['电影|我', '电影|，|我', null],
    ['专辑|是::v|当时', '这|张|专辑|，|是::v|当时', null],
    ['歌曲|是::v', '歌曲|《|是::v|日|救星|》', null],
    ['看过::v|活着', '看过::v|《|活着|》', '看过《活着'],
    ['有::v|哪些', '还有|哪些', '有哪些'],
    ['是::v|很', '还是|很|好', null],
    ['人|是::v|谁', '制作::v|人|是::v|谁', null],
    ['最佳::a|男', '最佳::a|男|主角', null],
  ],
};

describe.each(Object.keys(ROWS) as Lang[])('%s', (lang) => {
  test.each(ROWS[lang])('%s in %s gives %s', (phrase, heard, gold) => {
    const line = tokenised(lang, heard);
    expect(textsOf(line, goldIn(line, tokenised(lang, phrase)))).toEqual(gold ? [gold] : []);
  });
});

describe('a card is held to the way it was used in its source line', () => {
  test.each<[Lang, phrase: string, source: string, line: string, gold: string | null]>([
    ['en', 'group', 'her main group', 'they grouped:group:v us', null],
    ['en', 'group', 'her main group', 'two groups:group', 'groups'],
    ['en', 'group::v', 'we group them', 'they grouped:group:v us', 'grouped'],
    ['en', 'break::v', 'a coffee break', 'it was broken:break:v', null],
    ['en', 'used:use:v', 'get used to it', 'we use::v it', null],
    ['en', 'used:use:v', 'we used it', 'we use::v it', 'use'],
    ['en', 'MAP', 'over MAP or mail', 'the map', null],
    ['en', 'ASAP', 'send it ASAP', 'do it asap', 'asap'],
    ['ja', 'いえ:言う:v|ば::p', 'そういえば去年', '言っ:言う:v|た::x', null],
    ['ja', '売り:売る:v', '初売りに挑戦', '売っ:売る:v|た::x', null],
    ['ja', '売り:売る:v', '本を売りに行く', '売っ:売る:v|た::x', '売った'],
    [
      'ja',
      'いけ:行く:v|ない::x',
      '寝ないといけない',
      '見|ない::x|と::p|いけ:行く:v|ない::x',
      'いけない',
    ],
    ['ja', 'いる::v', '家にいる', '見:見る:v|て::p|いる::x', null],
  ])('%s: %s from %s in %s gives %s', (lang, phrase, sourceSnippet, heard, gold) => {
    const line = tokenised(lang, heard);
    const card = { ...tokenised(lang, phrase), sourceSnippet };
    expect(textsOf(line, goldIn(line, card))).toEqual(gold ? [gold] : []);
  });
});

test('a card is heard in its own language only, and an empty one never', () => {
  const line = tokenised('zh', '大丈夫|！');
  expect(goldIn(line, tokenised('ja', '大丈夫'), tokenised('zh', '！'))).toEqual([]);
});

test('without tokens, the script still shows where words end', () => {
  const bare = (lang: Lang, text: string) => ({ lang, text, tokens: [] });
  const [ja, en] = [bare('ja', 'パンフレットの根回し'), bare('en', 'Start the art class.')];
  expect(textsOf(ja, goldIn(ja, bare('ja', 'パン'), bare('ja', '根回し')))).toEqual(['根回し']);
  expect(goldIn(en, bare('en', 'art'))).toEqual([{ cardId: '0', start: 10, end: 13 }]);
});

test('overlapping cards all count, and the longer is drawn', () => {
  const line = tokenised('en', 'I look forward to it');
  const spans = goldIn(line, tokenised('en', 'look'), tokenised('en', 'look forward to'));
  expect(textsOf(line, spans)).toEqual(['look', 'look forward to']);
  expect(textsOf(line, drawnSpans(spans))).toEqual(['look forward to']);
});

test('a reworded card is found by its new words alone', () => {
  const matcher = new Matcher();
  for (const text of ['deadlock', 'deadline'])
    matcher.put({ cardId: 'a', ...tokenised('en', text) });
  const line = tokenised('en', 'deadlock deadline');
  expect(textsOf(line, matcher.find(line))).toEqual(['deadline']);
});

describe('in any line', () => {
  const PIECES = `${Object.values(ROWS)
    .flatMap((rows) => rows.map(([, line]) => line))
    .join(' ')}
    ｽｹｼﾞｭｰﾙ ㈱ 𠮷田 か\u3099 e\u0301 ＫＰＩ … 👩‍💻 👍🏽 🇯🇵 葛\u{E0100} ﬁne İ`
    .split(/[\s|]+/)
    .filter((piece) => !piece.includes("'"));
  const lines = fc
    .tuple(
      fc.constantFrom<Lang>('ja', 'en', 'zh'),
      fc.array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom(' ', '|')), {
        minLength: 1,
        maxLength: 12,
      }),
    )
    .map(([lang, parts]) => tokenised(lang, parts.flat().join('')));

  test('a saved span comes back when the line is heard again', () => {
    fc.assert(
      fc.property(lines, fc.nat(), fc.nat(3), (line, at, more) => {
        const words = selectableWords(line);
        fc.pre(words.length > 0);
        const chosen = words.slice(at % words.length).slice(0, more + 1);
        const [start, end] = [chosen[0]!.start, chosen.at(-1)!.end];
        const tokens = line.tokens
          .filter((token) => token.start >= start && token.end <= end)
          .map((token) => ({ ...token, start: token.start - start, end: token.end - start }));
        const phrase = {
          ...line,
          text: line.text.slice(start, end),
          tokens,
          sourceSnippet: line.text,
        };
        expect(goldIn(line, phrase).some((gold) => gold.start < end && start < gold.end)).toBe(
          true,
        );
      }),
      { seed: 12, numRuns: 2000 },
    );
  });

  test('tokens that do not fit their text, as from a damaged file, never throw', () => {
    fc.assert(
      fc.property(lines, lines, lines, (line, phrase, other) => {
        const misfit = { ...other, lang: line.lang, tokens: phrase.tokens };
        const start = { ...line, text: line.text.slice(0, 3), tokens: other.tokens };
        for (const heard of [line, { ...line, tokens: phrase.tokens }]) {
          for (const span of goldIn(heard, misfit, start)) {
            expect(heard.text.slice(span.start, span.end)).not.toBe('');
          }
        }
      }),
      { seed: 12, numRuns: 2000 },
    );
  });

  test('gold never splits a character, whatever the card holds', () => {
    const graphemes = new Intl.Segmenter('ja', { granularity: 'grapheme' });
    fc.assert(
      fc.property(lines, fc.nat(), fc.nat(5), fc.boolean(), (line, at, more, hasTokens) => {
        const text = line.text.slice(at % line.text.length).slice(0, more + 1);
        const edges = [...graphemes.segment(line.text)].map(({ index }) => index);
        const heard = hasTokens ? line : { ...line, tokens: [] };
        for (const { start, end } of goldIn(heard, { lang: line.lang, text, tokens: [] })) {
          expect([...edges, line.text.length]).toEqual(expect.arrayContaining([start, end]));
        }
      }),
      { seed: 12, numRuns: 2000 },
    );
  });
});
