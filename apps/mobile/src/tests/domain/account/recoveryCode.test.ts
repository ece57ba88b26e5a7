import {
  newRecoveryCode,
  parseRecoveryCode,
  recoveryProofOf,
  syncKeyOf,
} from '@/domain/account/recoveryCode';
import { nodeCipher } from '@/tests/support/nodeCipher';

const CODE = '01AB-23CD-45EF-6789-0011-2233-4455-6677';

it('makes a code that reads back as itself', async () => {
  const code = await newRecoveryCode(nodeCipher);
  expect(parseRecoveryCode(code)).toBe(code);
  expect(await newRecoveryCode(nodeCipher)).not.toBe(code);
});

it.each([
  [' 01ab 23cd 45ef 6789\n0011 2233 4455 6677 ', CODE],
  ['０１ＡＢー２３ＣＤー45EF–6789OOIl223344556677', CODE],
  [CODE.slice(0, -1), null],
  [`${CODE}8`, null],
  [CODE.replace('A', 'G'), null],
])('reads %j as %j', (typed, code) => {
  expect(parseRecoveryCode(typed)).toBe(code);
});

it('derives a key that is not the proof', async () => {
  expect(await syncKeyOf(nodeCipher, CODE)).not.toBe(await recoveryProofOf(nodeCipher, CODE));
});
