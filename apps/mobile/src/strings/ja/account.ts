import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@lts/protocol';

import type { Strings } from '..';

export const account: Strings['account'] = {
  title: 'アカウント',
  signedIn: 'ログイン中です。パックとメンバーシップはこのアカウントに保存されます。',
  signedOut: '未ログイン。アカウントが必要なのは購入するときだけです。',
  ways: {
    register: {
      name: '新規登録',
      about: 'アカウントがあれば、購入した時間をどの端末でも使えます。メールは送信しません。',
      submit: 'アカウントを作成',
    },
    signIn: {
      name: '登録済みの方',
      about: 'ログインすると、この端末でパックとメンバーシップを使えます。',
      submit: 'ログイン',
    },
    recover: {
      name: 'パスワードを忘れた',
      about: '復旧コードで新しいパスワードを設定します。ほかの端末はログアウトされます。',
      submit: 'パスワードを再設定',
    },
  },
  fields: {
    email: 'メールアドレス',
    password: 'パスワード',
    newPassword: `新しいパスワード（${MIN_PASSWORD_LENGTH}文字以上）`,
    code: '復旧コード',
  },
  invalid: {
    email: 'name@example.com のようなメールアドレスを入力してください。',
    password: 'パスワードを入力してください。',
    newPassword: `${MIN_PASSWORD_LENGTH}〜${MAX_PASSWORD_LENGTH}文字で入力してください。`,
    code: '復旧コードは 0〜9 と A〜F からなる32文字です。',
  },
  refused: {
    email: 'このメールアドレスは登録済みです。ログインしてください。',
    password: 'パスワードが違います。',
    code: '復旧コードが違います。',
  },
  checkEmail: 'メールアドレスも確認してください。',
  keepCode: '復旧コードを保管してください',
  aboutCode:
    'パスワードを再設定する唯一の方法で、別の端末でクラウド同期を始めるときにも使います。サーバーには保存されないため、安全な場所に控えてください。',
  codeElsewhere: 'この端末には復旧コードがありません。なくした場合は新しく作成してください。',
  codeKept: '保管しました',
  showCode: '復旧コードを表示',
  copy: 'コピー',
  copied: 'コピーしました。',
  copyFailed: 'コピーできませんでした。書き写してください。',
  newCode: '新しいコードを作成',
  aboutNewCode:
    '古いコードは使えなくなり、ほかの端末はログアウトされ、同期されたデッキのコピーは消去されます。各端末のデッキは残り、同期をオンにすると再送信されます。',
  signOut: 'ログアウト',
  aboutSignOut:
    'デッキはこの端末に残ります。同期は止まり、復旧コードはこの端末から消えるため、控えがあることを確認してください。',
  delete: 'アカウントを削除',
  aboutDelete:
    'パック、メンバーシップ、同期されたコピーは完全に消去されます。この端末のデッキは残ります。',
  deleted: 'アカウントを削除しました。',
};
