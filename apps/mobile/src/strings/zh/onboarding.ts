import type { Strings } from '..';

export const onboarding: Strings['onboarding'] = {
  title: '从身边的对话学起',
  promises: {
    listen: '日语、英语和中文，边听边用你的语言读。',
    save: '轻点一下保存短语，随后复习。',
    gold: '在生活中再次听到时，它会变成金色。',
  },
  nativeLang: '你的语言',
  sourceLangs: '你会听到的语言',
  needOneLanguage: '请至少保留一种语言。',
  microphone: '应用需要使用麦克风，但绝不会录音。',
  freeHour: '第一个小时免费，无需账号。',
  begin: '继续',
};
