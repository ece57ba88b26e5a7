import type { Strings } from '..';

export const membership: Strings['membership'] = {
  title: '这是会员功能',
  reasons: {
    explanations: '今天的 3 次免费 AI 讲解已用完。会员不限次数。',
    shadowing: '会员可以跟着自然语音练习，并获得音高评分。',
    recap: '会员可以查看每周回顾。',
    sync: '会员可以在多台设备间同步卡组。',
  },
  see: '了解会员',
  notNow: '暂时不用',
};
