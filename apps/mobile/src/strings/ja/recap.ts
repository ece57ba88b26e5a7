import type { Strings } from '..';

export const recap: Strings['recap'] = {
  dayPattern: 'M月d日',
  previous: '前の週',
  next: '次の週',
  minutes: '聞いた時間',
  saved: '保存したフレーズ',
  returns: 'ゴールドの再会',
  settled: '定着したカード',
  cameBack: 'よく再会したフレーズ',
  empty: 'この週の記録はありません。',
  emptyDetail: '会話を聞いたりカードを復習したりすると、ここに表示されます。',
};
