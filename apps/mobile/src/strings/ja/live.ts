import type { Strings } from '..';

export const live: Strings['live'] = {
  offline: 'ライブ翻訳にはネット接続が必要です。',
  notRecorded: '音声は録音されません',
  status: {
    starting: '接続中…',
    listening: '聞き取り中',
    reconnecting: '再接続中…',
    paused: '一時停止中',
    finishing: '終了中…',
    ended: '保存しました',
  },
  pause: '一時停止',
  resume: '再開',
  stop: '終了',
  timeLeft: (time) => `残り ${time}`,
  lowTime: { fiveMinutes: '残り5分を切りました。', oneMinute: '残り1分を切りました。' },
  ranOut: '残り時間がなくなりました。会話は保存されています。',
  offer: {
    translation: '発言ごとにAI翻訳を表示します。',
    speech: '音声モデルによる簡易翻訳を表示します。',
    keyWords: '全文の翻訳ではなく、キーワードを表示します。',
    captions: 'あなたの言語だけなので、字幕のみ表示します。',
  },
  translatorComing: '翻訳モデルは準備中です。',
  madeBy: { model: 'AI翻訳', speech: '簡易翻訳', dictionary: 'キーワード' },
  translating: '翻訳中…',
  translationLater: '翻訳は後で表示されます。',
  noTranslation: '翻訳なし',
  gap: 'この間の発言は抜けている場合があります',
  speaking: '発言中…',
  latest: '最新へ',
  transcript: '文字起こし',
  waiting: {
    title: '話し声がここに表示されます',
    place: '話している人の近くに端末を置いてください。',
    save: 'しおりをタップするとフレーズを保存できます。単語をタップして自分で選ぶこともできます。',
    call: '通話は別の端末のスピーカーで流してください。この端末の通話はアプリから聞き取れません。',
  },
  halts: {
    denied: {
      title: 'マイクが許可されていません',
      detail: 'ライブ翻訳には会話の音声が必要です。音声が録音されることはありません。',
    },
    unavailable: {
      title: 'マイクを使えません',
      detail: 'マイクが接続されているか、通話や他のアプリが使っていないか確認してください。',
    },
    insecurePage: {
      title: 'このページではマイクを使えません',
      detail: 'ブラウザでマイクを使うには、HTTPSまたはlocalhostのアドレスで開いてください。',
    },
    microphoneStopped: {
      title: 'マイクが止まりました',
      detail: '通話や他のアプリが使っている可能性があります。一時停止中は時間を消費しません。',
    },
    microphoneMuted: {
      title: 'マイクから音が入っていません',
      detail: 'ミュート中か通話中の可能性があります。通話は別の端末のスピーカーで流してください。',
    },
    noSpeech: {
      title: '5分間、発言がありませんでした',
      detail: '一時停止中は時間を消費しません。',
    },
    away: { title: '画面を離れたため一時停止しました', detail: '一時停止中は時間を消費しません。' },
    connectionLost: {
      title: '接続が切れました',
      detail: 'ここまでの文字起こしは残っています。接続を確認してから再開してください。',
    },
    busy: {
      title: 'サーバーが混み合っています',
      detail: '時間は消費されていません。少し待ってからお試しください。',
    },
    engineDown: {
      title: '音声認識が停止しています',
      detail: '時間は消費されていません。少し待ってからお試しください。',
    },
    refused: {
      title: 'サーバーに接続を拒否されました',
      detail:
        '時間は消費されていません。もう一度試すか、設定のサーバーアドレスを確認してください。',
    },
    storage: {
      title: '文字起こしを保存できませんでした',
      detail: '端末の空き容量を増やしてから再開してください。表示中の発言はそのとき保存されます。',
    },
  },
  openSettings: '端末の設定を開く',
  allowInBrowser: 'アドレスバー横のサイト設定でマイクを許可してから、再開してください。',
  faceToFace: {
    language: 'こちら側の言語',
    speak: '日本語で話してください。相手の発言がここに表示されます。',
  },
  titles: { morning: '朝の会話', afternoon: '午後の会話', evening: '夜の会話' },
};
