import type { Strings } from '..';

export const shadowing: Strings['shadowing'] = {
  play: '聞く',
  stop: '停止',
  sayIt: '話す',
  done: '完了',
  howTo: 'お手本を聞いてから、同じ抑揚で言ってみましょう。',
  listening: '聞き取り中です。フレーズを言ってください。',
  loudness: 'マイクの音量',
  voice: 'お手本',
  you: 'あなた',
  scale: (semitones) => `±${semitones}半音`,
  chartOfVoice: 'お手本の声の高さ',
  chartOfBoth: 'お手本に重ねた、あなたの声の高さ',
  verdicts: {
    close: 'お手本にとても近いです。',
    fair: 'あと少しです。線が離れる所を見てみましょう。',
    far: '上がり下がりに注意して、もう一度聞きましょう。',
  },
  problems: {
    noVoice: '声が聞き取れず、採点できませんでした。マイクに近づいてお試しください。',
    notPlayed: 'お手本を再生できませんでした。もう一度お試しください。',
    notSaved: 'このスコアを保存できませんでした。',
    denied: 'シャドーイングにはマイクが必要です。声は録音されません。',
  },
  notKept: '声はこの端末で採点したあと破棄されます。残るのはスコアだけです。',
  scores: 'これまでのスコア',
  best: 'ベスト',
  preparing: 'お手本を準備しています',
  voiceFailed: 'お手本を読み込めませんでした。',
  unspeakable: 'このフレーズは読み上げられません。別のカードをお試しください。',
  noCard: 'このカードはデッキにありません。',
};
