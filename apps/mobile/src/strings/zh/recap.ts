import type { Strings } from '..';

export const recap: Strings['recap'] = {
  dayPattern: 'M月d日',
  previous: '上一周',
  next: '下一周',
  minutes: '聆听时长',
  saved: '保存的短语',
  returns: '金色重逢',
  settled: '掌握的卡片',
  cameBack: '重逢最多的短语',
  empty: '这一周没有记录。',
  emptyDetail: '聆听对话或复习卡片后，会显示在这里。',
};
