import type { Strings } from '..';

export const settings: Strings['settings'] = {
  languages: '言語',
  server: 'サーバー',
  serverAddress: 'サーバーのアドレス',
  connect: '接続',
  connected: '接続しました。',
  addressProblems: {
    malformed: 'https://talk.example.org や 192.168.1.20:8787 の形式で入力してください。',
    insecure: '音声を暗号化して送るため、外部のサーバーには https:// が必要です。',
    unanswered: 'このアドレスでは翻訳サーバーが応答しません。',
  },
  data: 'データ',
  eraseAll: '端末のデータをすべて削除',
  eraseTitle: 'この端末のデータをすべて削除しますか？',
  eraseDetail:
    'カード、復習の記録、ゴールドの日、会話は完全に削除され、共有リンクは無効になり、ログアウトします。残り時間とクラウド同期のデータは残ります。控えが必要なら、先にデッキを書き出してください。',
  eraseConfirm: 'すべて削除',
  eraseFailed: '一部を削除できませんでした。もう一度お試しください。',
  about: 'このアプリについて',
  credits: 'ライセンスとクレジット',
  creditGroups: {
    models: 'モデル',
    dictionaries: '辞書',
    pictures: 'イラストとフォント',
    software: 'ソフトウェア',
  },
  version: (version) => `バージョン ${version}`,
};
