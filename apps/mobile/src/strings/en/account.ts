import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@lts/protocol';

export const account = {
  title: 'Account',
  signedIn: 'Signed in. Your packs and membership belong to this account.',
  signedOut: 'Not signed in. You need an account only to buy time.',
  ways: {
    register: {
      name: 'New account',
      about: 'An account keeps the time you buy, on any device. We never send email.',
      submit: 'Create account',
    },
    signIn: {
      name: 'I have an account',
      about: 'Sign in to use your packs and membership on this device.',
      submit: 'Sign in',
    },
    recover: {
      name: 'Forgot password',
      about: 'Set a new password with your recovery code. Your other devices will be signed out.',
      submit: 'Set new password',
    },
  },
  fields: {
    email: 'Email',
    password: 'Password',
    newPassword: `New password (${MIN_PASSWORD_LENGTH} or more characters)`,
    code: 'Recovery code',
  },
  invalid: {
    email: 'Enter an email address, such as name@example.com.',
    password: 'Enter your password.',
    newPassword: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    code: 'A recovery code has 32 characters, from 0 to 9 and A to F.',
  },
  refused: {
    email: 'This email already has an account. Sign in instead.',
    password: 'That password is not right.',
    code: 'That recovery code is not right.',
  },
  checkEmail: ' Check the email too.',
  keepCode: 'Keep your recovery code',
  aboutCode:
    'It is the only way to reset your password, and it unlocks cloud sync on another device. The server does not know it, so keep a copy somewhere safe.',
  codeElsewhere: 'Your recovery code is not on this device. If you have lost it, make a new one.',
  codeKept: 'I have kept it',
  showCode: 'Show recovery code',
  copy: 'Copy',
  copied: 'Copied.',
  copyFailed: 'It could not be copied. Write it down instead.',
  newCode: 'Make a new code',
  aboutNewCode:
    'The old code stops working, your other devices are signed out, and the synced copy of your deck is erased. Each device keeps its own deck, and sends it again when you turn sync back on.',
  signOut: 'Sign out',
  aboutSignOut:
    'Your deck stays on this device. Sync stops and the recovery code leaves this device, so make sure you have a copy.',
  delete: 'Delete account',
  aboutDelete:
    'Your packs, membership and synced copy are erased for good. The deck on this device stays.',
  deleted: 'Your account has been deleted.',
};
