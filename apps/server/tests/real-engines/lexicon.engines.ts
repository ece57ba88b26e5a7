import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { type Lang, LANGS, lookupResponseSchema, translateResponseSchema } from '@lts/protocol';
import fc from 'fast-check';

import { startLexicon } from '../../src/engines/lexicon/startLexicon';
import { readSettings } from '../../src/settings';

const lexicon = await startLexicon(readSettings(process.env));
after(() => lexicon.close());

/** The phrase is the part in brackets, or all of it. */
function inLine(marked: string, lang: Lang) {
  const [, before = '', phrase = marked, rest = ''] = /^(.*)\[(.*)\](.*)$/.exec(marked) ?? [];
  return { phrase, lang, snippet: before + phrase + rest, phraseStart: before.length };
}
const explain = (marked: string, lang: Lang, nativeLang: Lang) =>
  lexicon.describe({ ...inLine(marked, lang), nativeLang });

describe('tokens', () => {
  const lemmas = async (text: string, lang: Lang) =>
    (await lexicon.analyse(text, lang)).tokens.map(({ lemma }) => lemma);

  test('forms of one word share a lemma, and other words do not', async () => {
    const rows: [Lang, string, string, boolean][] = [
      ['ja', '間に合いました', '間に合う', true],
      ['ja', '分かりました', 'わかる', true],
      ['ja', 'ｻｰﾊﾞ', 'サーバー', true],
      ['ja', '読めない', '読む', true],
      ['ja', '行きます', '行う', false],
      ['ja', '続ける', '続く', false],
      ['zh', '問題', '问题', true],
      ['en', 'brought it', 'bring', true],
      ['en', 'ＤＥＡＤＬＩＮＥＳ', 'deadline', true],
      ['en', 'care', 'car', false],
      ['en', 'could', 'can', false],
    ];
    for (const [lang, a, b, isSame] of rows) {
      const [first, second] = [(await lemmas(a, lang))[0], (await lemmas(b, lang))[0]];
      assert.equal(first === second, isSame, `${a} is ${first}, ${b} is ${second}`);
    }
  });

  test('characters that happen to spell a word are not one', async () => {
    const rows: [Lang, string, string][] = [
      ['zh', '这本书讲的是罗马上千年的历史。', '马上'],
      ['zh', '我们的产品和服务都很好。', '和服'],
      ['zh', '今天真的很热。', '天真'],
      ['ja', '本社は東京都にあります。', '京都'],
    ];
    for (const [lang, text, word] of rows)
      assert.ok(!(await lemmas(text, lang)).includes(word), word);
  });

  test('one tap takes the phrase most worth learning', async () => {
    const rows: [Lang, string][] = [
      ['ja', '会議の前に[根回し]が必要です。'],
      ['ja', '電車に[間に合いました]。'],
      ['ja', '[お疲れ様です]。'],
      ['zh', '这个人很[靠谱]。'],
      ['zh', '他昨天又[放鸽子]了。'],
      ['en', "Let's [touch base] on Friday."],
      ['en', 'She [brought up] the budget again.'],
      ['en', 'Then we just make a [prototype].'],
      ['zh', '《一举两得》的[票房]很高。'],
    ];
    for (const [lang, marked] of rows) {
      const { snippet, phrase } = inLine(marked, lang);
      const { start, end } = (await lexicon.analyse(snippet, lang)).suggested;
      assert.equal(snippet.slice(start, end), phrase);
    }
  });
});

test('readings follow the word and its line', async () => {
  const rows: [Lang, string, string][] = [
    ['ja', '二人', 'ふたり'],
    ['ja', '六本', 'ろっぽん'],
    ['ja', '一日中', 'いちにちじゅう'],
    ['ja', '四月[一日]です', 'ついたち'],
    ['ja', 'このカレーは[辛い]', 'から'],
    ['ja', '別れは[辛い]', 'つら'],
    ['ja', '友人とかと[行った]んですか', 'い'],
    ['ja', '調査を[行った]', 'おこな'],
    ['ja', '[会議]室', 'かいぎ'],
    ['zh', '我还没还钱', 'wǒ hái méi huán qián'],
    ['zh', '他不肯[还]钱', 'huán'],
    ['zh', '买[東西]', 'dōng xi'],
    ['zh', '我[得]走了', 'děi'],
    ['zh', '跑[得]很快', 'de'],
    ['zh', '去银[行]', 'háng'],
    ['en', 'touch base', ''],
  ];
  for (const [lang, marked, expected] of rows) {
    const { ruby } = await lexicon.lookUp(inLine(marked, lang));
    assert.equal(
      ruby.map(({ reading }) => reading).join(lang === 'zh' ? ' ' : ''),
      expected,
      marked,
    );
  }
});

test('key words keep negation, questions and numbers, and invent none', async () => {
  const rows: [Lang, Lang, string, has: RegExp, lacks: RegExp][] = [
    ['ja', 'zh', '明日は行かない。', /行かない: 不去/, /提问/],
    ['ja', 'zh', '明日は行きます。', /去/, /不/],
    ['ja', 'zh', '食べたくないです', /不想吃/, /提问/],
    ['ja', 'en', '3時に来ませんでした', /3 o'clock.*did not come/, /question/],
    ['ja', 'en', '一緒に行きませんか', /go.*\(question\)/, /not/],
    ['ja', 'zh', '質問してもいいですか', /提问）$/, /不/],
    ['zh', 'ja', '我不去开会', /行かない/, /質問/],
    ['zh', 'ja', '你去不去？', /行く.*質問/, /ない/],
    ['zh', 'en', '他没买三十五本书', /not buy.*35/, /question/],
    ['zh', 'en', '这个电影不错', /good/, /not/],
    ['en', 'ja', "I don't want twenty-five tickets", /ない.*25/, /質問/],
    ['en', 'zh', "We can't finish today", /不能/, /提问/],
    ['en', 'zh', 'Do you have the report', /报告.*提问/, /不/],
    ['en', 'ja', 'I never eat fish', /決して.*魚/, /質問/],
    ['en', 'ja', 'Um, uh…', /^$/, /./],
  ];
  for (const [lang, readerLang, text, has, lacks] of rows) {
    const words = await lexicon.keyWords(text, lang, readerLang);
    assert.match(words, has);
    assert.doesNotMatch(words, lacks);
  }
});

describe('notes', () => {
  test('the line chooses the sense', async () => {
    const rows: [Lang, Lang, string, RegExp][] = [
      ['en', 'zh', 'Click the left button of the [mouse].', /鼠标/],
      ['en', 'zh', 'The cat caught a [mouse].', /老鼠/],
      ['en', 'ja', 'She [brought up] three children alone.', /育てる/],
      ['en', 'ja', 'She [brought up] the topic in the discussion.', /持ち出す/],
      ['en', 'ja', 'I [look] forward to it.', /^look forward to: 楽しみ/],
      ['en', 'ja', 'Please [look] outside.', /^見る/],
      ['ja', 'en', 'けがには[気を付けない]と', /careful/],
      ['ja', 'zh', 'この店は値段が[高い]。', /贵/],
      ['ja', 'en', '[なかなか]眠れない。', /easily/],
      ['ja', 'en', '[なかなか]おいしい。', /quite/],
      ['ja', 'en', '明日は雨かも[しれ]ない。', /^かもしれない: possibility/],
      ['en', 'zh', 'It will [get] bigger.', /^变得/],
      ['en', 'zh', 'Did you [get] a prize?', /^得到/],
      ['en', 'zh', "I can't [make] it today.", /^make it: /],
      ['en', 'zh', 'Please [make] it bigger.', /^[使让]/],
      ['zh', 'en', '她五十[多]岁了。', /more than/],
    ];
    for (const [lang, nativeLang, marked, sense] of rows) {
      assert.match((await explain(marked, lang, nativeLang)).notes.sense, sense, marked);
    }
  });

  test('an inflected phrase gets its dictionary form, its pieces and its tone', async () => {
    const { text, isWordByWord, notes } = await explain('会議に[間に合いませんでした]', 'ja', 'zh');
    assert.deepEqual(notes.headword, { text: '間に合う', reading: 'まにあう' });
    assert.match(text, /没|不/);
    assert.equal(isWordByWord, false);
    assert.deepEqual(
      notes.pieces.map((piece) => piece.text),
      ['間に合い', 'ませんでした'],
    );
    assert.deepEqual(notes.tone, ['礼貌']);
  });

  test('a phrase is taken apart only where its pieces explain it', async () => {
    const rows: [Lang, string, string[]][] = [
      ['ja', '映画館', ['映画', '館']],
      ['ja', '身につく', ['身につく']],
      ['en', 'touch screen', ['touch', 'screen']],
      ['en', 'of course', ['of course']],
    ];
    for (const [lang, phrase, pieces] of rows) {
      const { notes } = await explain(phrase, lang, 'zh');
      assert.deepEqual(
        notes.pieces.map(({ text }) => text),
        pieces,
      );
    }
  });

  test('a negative says what it denies', async () => {
    assert.match((await explain('食べたことがない', 'ja', 'zh')).text, /^从没吃过/);
    assert.match((await explain('被害はない', 'ja', 'zh')).text, /^没有/);
  });

  test('a long text is read to its end, and lets a later call go first', async () => {
    const text = `${'The cat sleeps here. '.repeat(90)}We sold 47 tickets.`;
    const long = explain(text, 'en', 'zh');
    const first = await Promise.race([long, lexicon.analyse('Hello', 'en')]);
    assert.ok('suggested' in first);
    assert.match((await long).text, /47/);
  });

  test('an idiom has a literal sense, and a plain word has none', async () => {
    assert.match((await explain('画蛇添足', 'zh', 'en')).notes.literal, /snake/);
    assert.match((await explain('猫の手も借りたい', 'ja', 'zh')).notes.literal, /猫/);
    assert.doesNotMatch((await explain('beat around the bush', 'en', 'zh')).notes.literal, /布什/);
    assert.equal((await explain('電話番号', 'ja', 'en')).notes.literal, '');
  });

  test("every pair is answered in the reader's language", async () => {
    const umbrella = { ja: '傘', en: 'umbrella', zh: '雨伞' };
    const expected = { ja: /^傘|雨傘/, en: /umbrella|canopy/, zh: /伞/ };
    for (const lang of LANGS) {
      for (const nativeLang of LANGS.filter((other) => other !== lang || other === 'en')) {
        const { text, gloss, by } = await explain(umbrella[lang], lang, nativeLang);
        assert.match(text, expected[nativeLang]);
        assert.ok(gloss.includes(text.slice(0, 1)));
        assert.equal(by, 'dictionary');
      }
    }
  });

  test('a span that is no entry is labelled as word by word, and never left blank', async () => {
    for (const [phrase, lang] of [
      ['赤い車', 'ja'],
      ['かもしれません', 'ja'],
      ['zxqv', 'en'],
    ] as const) {
      const { text, isWordByWord } = await explain(phrase, lang, 'zh');
      assert.ok(isWordByWord);
      assert.match(text, /: \p{sc=Han}/u);
    }
  });
});

describe('any text', () => {
  const bits = [
    ...[
      '行かない',
      '二人',
      'ｶｰﾄﾞ',
      'か\u3099',
      '𠮷',
      '々',
      'お疲れ様です',
      '沒問題',
      '还',
      '一点儿',
      '不',
      '3',
    ],
    ...[
      "don't",
      '’s',
      'follow-up',
      'constructor',
      '"',
      '*',
      '(',
      ' ',
      '\n',
      '\0',
      '…',
      '㈱',
      '👨‍👩‍👧',
      '\ud83d',
    ],
  ];
  const texts = fc.string({
    unit: fc.oneof(fc.constantFrom(...bits), fc.string({ unit: 'binary', maxLength: 1 })),
    maxLength: 14,
  });
  const langs = fc.constantFrom(...LANGS);
  const graphemes = new Intl.Segmenter('und', { granularity: 'grapheme' });

  test('tokens cover all but white space, in order, and never split a character', () =>
    fc.assert(
      fc.asyncProperty(texts, langs, async (text, lang) => {
        const { tokens, suggested } = await lexicon.analyse(text, lang);
        const characters = [...graphemes.segment(text)];
        const edges = new Set([...characters.map(({ index }) => index), text.length]);
        assert.ok(
          [...tokens, suggested].every(({ start, end }) => edges.has(start) && edges.has(end)),
        );
        assert.equal(
          tokens.map(({ start, end }) => text.slice(start, end)).join(''),
          characters.flatMap(({ segment }) => (/\S/.test(segment) ? segment : [])).join(''),
        );
      }),
      { seed: 11, numRuns: 600 },
    ));

  test('any span gets an answer, with ruby and tokens in order inside it', () =>
    fc.assert(
      fc.asyncProperty(
        texts,
        texts,
        texts,
        langs,
        langs,
        async (before, middle, rest, lang, nativeLang) => {
          const phrase = `${middle}語`;
          const request = {
            phrase,
            lang,
            snippet: before + phrase + rest,
            phraseStart: before.length,
          };
          const { ruby, tokens } = lookupResponseSchema.parse(await lexicon.lookUp(request));
          for (const spans of [ruby, tokens]) {
            spans.forEach(({ start, end }, at) =>
              assert.ok((spans[at - 1]?.end ?? 0) <= start && start < end && end <= phrase.length),
            );
          }
          const { text } = translateResponseSchema.parse(
            await lexicon.describe({ ...request, nativeLang }),
          );
          assert.notEqual(text, '');
        },
      ),
      { seed: 11, numRuns: 150 },
    ));
});
