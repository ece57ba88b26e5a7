import type { Strings } from '..';

export const onboarding: Strings['onboarding'] = {
  title: 'いつもの会話から学ぼう',
  promises: {
    listen: '日本語・英語・中国語の会話を、その場で自分の言語で読めます。',
    save: '気になるフレーズはワンタップで保存して復習。',
    gold: '実際の会話でまた耳にすると、ゴールドに変わります。',
  },
  nativeLang: 'あなたの言語',
  sourceLangs: '会話で聞く言語',
  needOneLanguage: '少なくとも1つの言語を選んでください。',
  microphone: 'マイクを使います。音声が録音されることはありません。',
  freeHour: '最初の1時間は無料。アカウントも不要です。',
  begin: '続ける',
};
