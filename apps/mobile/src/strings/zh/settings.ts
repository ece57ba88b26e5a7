import type { Strings } from '..';

export const settings: Strings['settings'] = {
  languages: '语言',
  server: '服务器',
  serverAddress: '服务器地址',
  connect: '连接',
  connected: '已连接。',
  addressProblems: {
    malformed: '请输入类似 https://talk.example.org 或 192.168.1.20:8787 的地址。',
    insecure: '为了加密传输语音，本地网络以外的服务器必须使用 https://。',
    unanswered: '这个地址上没有翻译服务器响应。',
  },
  data: '你的数据',
  eraseAll: '删除所有本地数据',
  eraseTitle: '要删除这台设备上的所有内容吗？',
  eraseDetail:
    '卡片、复习记录、金色日和对话将被永久删除，分享链接将被撤销，账号也会退出。剩余时长和云同步中的内容会保留。如需备份，请先导出卡组。',
  eraseConfirm: '全部删除',
  eraseFailed: '部分内容未能删除，请重试。',
  about: '关于',
  credits: '许可与致谢',
  creditGroups: { models: '模型', dictionaries: '词典', pictures: '插图与字体', software: '软件' },
  version: (version) => `版本 ${version}`,
};
