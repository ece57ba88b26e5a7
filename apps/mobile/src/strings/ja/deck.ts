import type { Strings } from '..';

export const deck: Strings['deck'] = {
  search: 'デッキを検索',
  searchPlaceholder: 'フレーズ・読み・訳で検索',
  filter: '状態で絞り込む',
  all: 'すべて',
  empty: 'カードはまだありません',
  emptyDetail: '聞き取り中に、発言の横のしおりをタップするとフレーズを保存できます。',
  noMatch: '該当するカードはありません',
  showAll: 'すべてのカードを表示',

  exportDeck: 'デッキを書き出す',
  exportDeckDetail: 'カード・履歴・イラストをまとめて保存',
  importDeck: 'デッキを読み込む',
  importDeckDetail: '書き出したデッキをこのデッキに追加します',
  exportAnki: 'Anki用に書き出す',
  exportAnkiDetail: 'フレーズと訳のテキストファイル',
  exporting: '書き出しています…',
  importing: '読み込んでいます…',
  keepOpen: '終わるまでアプリを開いたままにしてください。',
  nothingToExport: '書き出せるカードがまだありません。',
  exportFailed: 'ファイルを作成できませんでした。端末の空き容量を確認してください。',
  imported: 'デッキを読み込みました',
  importedDetail: (added, changed) =>
    added + changed === 0
      ? 'このファイルの内容は、すべてデッキにありました。'
      : `追加したカード：${added}枚、更新したカード：${changed}枚`,
  notImported: '何も読み込まれていません',
  importFaults: {
    foreign:
      'デッキのファイルではありません。「デッキを書き出す」で作った .ltsdeck ファイルを選んでください。',
    truncated: 'ファイルが途中で切れています。もう一度コピーまたはダウンロードしてください。',
    damaged: 'ファイルが壊れています。デッキをもう一度書き出してください。',
    newer:
      '新しいバージョンのアプリで作られたファイルです。アプリを更新してから読み込んでください。',
    oversized: 'ファイルが大きすぎます。上限は4GB、10万枚です。',
    storage: 'ファイルの読み取りまたは保存ができませんでした。端末の空き容量を確認してください。',
  },
};
