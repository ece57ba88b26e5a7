import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@lts/protocol';

import type { Strings } from '..';

export const account: Strings['account'] = {
  title: '账号',
  signedIn: '已登录。时长包和会员都保存在此账号中。',
  signedOut: '未登录。只有购买时才需要账号。',
  ways: {
    register: {
      name: '注册',
      about: '有了账号，购买的时长可以在任何设备上使用。我们不会发送邮件。',
      submit: '创建账号',
    },
    signIn: { name: '已有账号', about: '登录后即可在这台设备上使用时长包和会员。', submit: '登录' },
    recover: {
      name: '忘记密码',
      about: '用恢复码设置新密码。其他设备会退出登录。',
      submit: '重设密码',
    },
  },
  fields: {
    email: '邮箱',
    password: '密码',
    newPassword: `新密码（至少 ${MIN_PASSWORD_LENGTH} 个字符）`,
    code: '恢复码',
  },
  invalid: {
    email: '请输入邮箱地址，例如 name@example.com。',
    password: '请输入密码。',
    newPassword: `请使用 ${MIN_PASSWORD_LENGTH} 到 ${MAX_PASSWORD_LENGTH} 个字符。`,
    code: '恢复码共 32 位，由 0–9 和 A–F 组成。',
  },
  refused: {
    email: '此邮箱已注册，请直接登录。',
    password: '密码不正确。',
    code: '恢复码不正确。',
  },
  checkEmail: '请同时检查邮箱。',
  keepCode: '请保存恢复码',
  aboutCode:
    '这是重设密码的唯一方法，在其他设备上开启云同步时也需要它。服务器不知道恢复码，请妥善保存。',
  codeElsewhere: '这台设备上没有恢复码。如果已经丢失，请生成新的恢复码。',
  codeKept: '我已保存',
  showCode: '显示恢复码',
  copy: '复制',
  copied: '已复制。',
  copyFailed: '无法复制，请手动抄写。',
  newCode: '生成新的恢复码',
  aboutNewCode:
    '旧恢复码将失效，其他设备会退出登录，云端的卡组副本会被清除。各设备上的卡组会保留，重新开启同步后会再次上传。',
  signOut: '退出登录',
  aboutSignOut: '卡组会保留在这台设备上。同步将停止，恢复码也会从这台设备上移除，请确认你已保存。',
  delete: '删除账号',
  aboutDelete: '时长包、会员和云端副本将被永久清除。这台设备上的卡组会保留。',
  deleted: '账号已删除。',
};
