import type { Strings } from '..';

export const sync: Strings['sync'] = {
  title: '云同步',
  about:
    '会员功能。卡片（含引用的句子）、复习记录和金色日会先在本机加密再上传。完整的对话记录不会上传。',
  enterCode: '输入恢复码',
  aboutCode: '云端的卡组由恢复码加密。可以在注册时所用设备的“账号”中查看。',
  turnOn: '开启同步',
  now: '立即同步',
  running: '正在同步…',
  syncedAt: (time) => `已于 ${time} 同步。`,
  offline: '恢复联网后会继续同步。',
  needsMembership: '会员已到期，同步已暂停。卡组仍保留在这台设备上。',
  signedOut: '这台设备已退出登录，同步已关闭。请在设置中重新登录。',
  full: '账号的同步空间已满。卡组仍保留在这台设备上。',
  newerRecords: '另一台设备使用了更新版本的应用。请更新应用后继续同步。',
  skipped: (count) =>
    `已跳过 ${count} 条损坏的记录。这台设备上的数据没有丢失。如果缺少卡片，请在有这些卡片的设备上关闭同步后重新开启。`,
};
