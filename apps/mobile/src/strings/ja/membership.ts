import type { Strings } from '..';

export const membership: Strings['membership'] = {
  title: 'メンバーシップの機能です',
  reasons: {
    explanations: '本日の無料AI解説（3回）を使い切りました。メンバーは無制限です。',
    shadowing: 'メンバーは自然な音声で練習し、ピッチの採点を受けられます。',
    recap: 'メンバーは毎週のまとめを見られます。',
    sync: 'メンバーは複数の端末でデッキを同期できます。',
  },
  see: 'メンバーシップを見る',
  notNow: '今はしない',
};
