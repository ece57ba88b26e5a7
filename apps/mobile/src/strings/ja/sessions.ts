import type { Strings } from '..';

export const sessions: Strings['sessions'] = {
  empty: '会話はまだありません',
  emptyDetail: '文字起こしは、この端末だけに保存されます。',
  seconds: (count) => `${count}秒`,
  minutes: (count) => `${count}分`,
  phrases: (count) => `フレーズ${count}件`,
  gone: 'この会話はこの端末にありません',
  goneDetail: '削除されたか、別の端末での会話です。カードは残っています。',
  rename: '名前を変更',
  name: '名前',
  nameIsBlank: '名前を入力してください。',
  deleteQuestion: 'この会話を削除しますか？',
  deleteDetail:
    '文字起こしは消去され、共有リンクは無効になります。カードとゴールドの日は、引用した発言とともに残ります。',
  blankQuotes: '引用した発言も消去する',
  deleted: '会話を削除しました',
  share: {
    action: '共有',
    question: 'この文字起こしを共有しますか？',
    detail:
      'テキストと翻訳だけをサーバーに送ります。音声は含まれません。無効にするまで、リンクを知っている人は誰でも読めます。',
    create: 'リンクを作成',
    failed: (cause) => `リンクは作成されませんでした。${cause}`,
    tooLong: 'この会話は長すぎるため共有できません。',
    made: (date) => `${date} に作成したリンク`,
    send: 'リンクを送る',
    copy: 'コピー',
    copied: 'リンクをコピーしました',
    sendFailed: 'うまくいきませんでした。リンクを選択してコピーしてください。',
    revoke: '無効にする',
    revoking: '無効化を待っています。サーバーにつながるまではリンクを開けます。',
    revoked: '無効にしました。テキストはサーバーから消去されています。',
  },
};
