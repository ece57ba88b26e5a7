import type { Strings } from '..';

export const home: Strings['home'] = {
  greetings: { morning: 'おはようございます', afternoon: 'こんにちは', evening: 'こんばんは' },
  listenDetail: '会話をその場で翻訳',
  minutesLeft: '残り時間',
  dueToday: '今日の復習',
  goldReturns: 'ゴールドの再会',
  settled: '定着',
  empty: '会話を聞いて、最初のフレーズを見つけましょう。',
  emptyDetail: 'ワンタップで保存して復習。もう一度聞くと、ゴールドになります。',
  review: (count) => `${count}枚を復習する`,
  finished: (percent) => `デッキの${percent}%を修了`,
  finishedDetail: (settled, all) => `${all}枚中${settled}枚が定着`,
  latestReturns: '最近の再会',
  noReturns: 'まだ再会はありません。',
  noReturnsDetail: '復習したフレーズをもう一度聞くと、ゴールドになります。',
};
