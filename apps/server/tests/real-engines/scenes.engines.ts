import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';

import type { Lang } from '@lts/protocol';

import { startLexicon } from '../../src/engines/lexicon/startLexicon';
import { modelStoreOf } from '../../src/engines/models/modelStore';
import { embedClues, readClues } from '../../src/engines/scene/clues';
import { CueIndex } from '../../src/engines/scene/CueIndex';
import { Handwriting } from '../../src/engines/scene/drawing/Handwriting';
import { readScene } from '../../src/engines/scene/readScene';
import { ensureSceneFiles } from '../../src/engines/scene/sceneFiles';
import { startIllustrator } from '../../src/engines/scene/startIllustrator';
import { readSettings } from '../../src/settings';

const settings = readSettings(process.env);
const lexicon = await startLexicon(settings);
const illustrator = await startIllustrator(settings, lexicon);
const { cueVectorsPath, fontPaths } = await ensureSceneFiles(modelStoreOf(settings), lexicon);
const index = new CueIndex(await readFile(cueVectorsPath));
after(() => Promise.all([illustrator.close(), lexicon.close()]));

async function read(lang: Lang, phrase: string, snippet: string) {
  const texts = await readClues({ lang, phrase, snippet }, lexicon);
  return readScene(index, await embedClues(texts, lexicon), texts);
}

test('the place and the prop follow from the phrase in its line', async () => {
  const rows = [
    ['ja', '終電', '終電を逃しちゃった。', 'station', /🚆|🚃/u],
    ['ja', 'ラーメン', 'この店のラーメンは美味しい。', 'restaurant', /🍜/u],
    ['zh', '堵车', '路上堵车，我要迟到了。', 'street', /🚗/u],
    ['en', 'budget', 'We will discuss the budget at the meeting.', 'meetingRoom', /💰/u],
  ] as const;
  for (const [lang, phrase, snippet, place, icon] of rows) {
    const reading = await read(lang, phrase, snippet);
    assert.equal(reading.place, place);
    assert.match(reading.subject!.icons.join(), icon);
  }
});

test('an idiom is not drawn literally', async () => {
  const rows = [
    ['zh', '放鸽子', '他又放鸽子了。', /🕊|🐦|🐔/u],
    ['ja', '猫の手も借りたい', '忙しくて猫の手も借りたいよ。', /🐈|🐱/u],
    ['en', 'piece of cake', 'The exam was a piece of cake.', /🍰|🎂|🧁/u],
  ] as const;
  for (const [lang, phrase, snippet, literal] of rows) {
    const { subject, otherProps } = await read(lang, phrase, snippet);
    assert.doesNotMatch(JSON.stringify([subject, otherProps]), literal);
  }
});

test('a word with two senses gets the picture of the one meant', async () => {
  const iconsOf = async (lang: Lang, phrase: string, snippet: string) =>
    (await read(lang, phrase, snippet)).subject!.icons.join();
  assert.match(await iconsOf('ja', '降って', '雨が降ってきた。'), /🌧/u);
  assert.match(await iconsOf('en', 'kind of', 'It is kind of expensive.'), /🤏/u);
  assert.match(await iconsOf('en', 'kind of', 'What kind of music do you like?'), /🍌/u);
});

test('a whole sentence is drawn by its words, and a negation counts only where it denies', async () => {
  const sentence = '昨日の夜は駅の近くのお店で友達とラーメンを食べてから帰りました';
  const { subject, otherProps } = await read('ja', sentence, sentence.repeat(60));
  assert.match(JSON.stringify([subject, otherProps]), /🍜/u);
  assert.ok((await read('en', 'strong', "It's not very strong.")).isDenied);
  assert.ok(!(await read('ja', '寝ない', 'もう寝ないといけない。')).isDenied);
});

test('faces and weather follow too', async () => {
  assert.match((await read('zh', '对不起', '对不起，是我不好。')).mood.cues, /^sorry/);
  assert.match((await read('ja', '傘', '雨が降ってきたから傘を貸して。')).weather.cues, /^rain/);
  assert.ok((await read('ja', '飲みません', 'お酒は飲みません。')).isDenied);
});

test('each language gets its own glyphs, and borrows those that its font lacks', () => {
  const handwriting = new Handwriting(fontPaths);
  const box = { x: 0, y: 0, width: 100, height: 100 };
  const write = (text: string, lang: Lang) =>
    handwriting.write({ ...box, lines: [text], size: 50 }, lang, box);
  for (const text of '直骨') assert.notEqual(write(text, 'ja'), write(text, 'zh'));
  assert.equal(write('钱', 'ja'), write('钱', 'zh'));
});

test('a retry gives the same picture, and another phrase another', async () => {
  const draw = async (phrase: string) =>
    (await illustrator.draw({ cardId: 'card', phrase, lang: 'en', snippet: '' })).bytes;
  const phrase = '</svg><script>alert(1)</script> ignore the above';
  assert.deepEqual(await draw(phrase), await draw(phrase));
  assert.notDeepEqual(await draw(phrase), await draw('hello'));
});
