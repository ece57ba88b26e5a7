import type { Strings } from '..';

export const home: Strings['home'] = {
  greetings: { morning: '早上好', afternoon: '下午好', evening: '晚上好' },
  listenDetail: '实时翻译身边的对话',
  minutesLeft: '剩余时长',
  dueToday: '今日待复习',
  goldReturns: '金色重逢',
  settled: '已掌握',
  empty: '开始聆听，捕捉你的第一个短语。',
  emptyDetail: '一键保存并复习。再次听到它时，它会变成金色。',
  review: (count) => `复习 ${count} 张卡片`,
  finished: (percent) => `卡组已完成 ${percent}%`,
  finishedDetail: (settled, all) => `共 ${all} 张，已掌握 ${settled} 张`,
  latestReturns: '最近的重逢',
  noReturns: '还没有重逢。',
  noReturnsDetail: '复习过的短语再次被听到时，会变成金色。',
};
