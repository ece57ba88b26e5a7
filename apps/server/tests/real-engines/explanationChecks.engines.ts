import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import type { Lang } from '@lts/protocol';

import { ScriptedExplainer } from '../../../../e2e/fake-server/scriptedTextModels';
import { writeExplanation } from '../../src/cards/writeExplanation';
import { startLexicon } from '../../src/engines/lexicon/startLexicon';
import { readSettings } from '../../src/settings';

const lexicon = await startLexicon(readSettings(process.env));
after(() => lexicon.close());

const EXAMPLES: [lang: Lang, phrase: string, example: string, usesPhrase: boolean][] = [
  ['ja', '間に合いました', '走れば終電に間に合うよ。', true],
  ['ja', '気をつける', '風邪には気をつけてください。', true],
  ['ja', 'かもしれない', '明日は雨かもしれません。', true],
  ['ja', '間に合いました', '会議に遅れました。', false],
  ['ja', '気をつける', '電気をつけてください。', false],
  ['en', 'picked up', 'I will pick you up at six.', true],
  ['en', 'look forward to', 'She is looking forward to the trip.', true],
  ['en', 'meeting', 'The meeting ran late.', true],
  ['en', "don't mind", 'I don’t mind waiting.', true],
  ['en', 'give up', 'Give me the salt.', false],
  ['en', 'art', 'We start at nine.', false],
  ['zh', '加油', '明天考试，加油！', true],
  ['zh', '加油', '明天考试，祝你好运！', false],
];

test('an example counts only if it uses the phrase, in any of its forms', async () => {
  const wrong = [];
  for (const [lang, phrase, example, usesPhrase] of EXAMPLES) {
    const explainer = new ScriptedExplainer();
    explainer.nextAnswers.push({ example });
    const request = {
      phrase,
      lang,
      snippet: phrase,
      nativeLang: lang === 'en' ? 'ja' : 'en',
    } as const;
    const explanation = await writeExplanation(request, { explainer, lexicon });
    if ((explanation.example === example) !== usesPhrase) wrong.push(example);
  }
  assert.deepEqual(wrong, []);
});
