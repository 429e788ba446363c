import { expect, test } from 'vitest';

import { displayNameSchema, householdNameSchema, invitationPath, joinCodeSchema, typedCodeSchema } from '.';

test.each(['\u200B', '\u3164\u3164', '\u200D\uFE0F', '\u2800 \uFEFF', '\u202E'])('%j is no name', (typed) => {
  expect(displayNameSchema.safeParse(typed).success).toBe(false);
  expect(householdNameSchema.safeParse(typed).success).toBe(false);
});

test.each([
  ['\u202EAna\u202C', 'Ana'],
  ['\u2066 Ko\u00ADvač\u200B ', 'Kovač'],
  ['Kovac\u200B\u030C', 'Kovač'],
  ['👨‍👩‍👧 ❤️ 👩🏽‍🌾 1️⃣', '👨‍👩‍👧 ❤️ 👩🏽‍🌾 1️⃣'],
])('the name %j reads %j', (typed, clean) => {
  expect(displayNameSchema.parse(typed)).toBe(clean);
});

test.each([
  ['ЈРЕ2-АВСХ', 'JPE2ABCX'],
  ['јре2 кмтн', 'JPE2KMTH'],
  ['ＪＰＥ２\u3164', 'JPE2'],
])('the code %j reads %j', (typed, clean) => {
  expect(typedCodeSchema.parse(typed)).toBe(clean);
  expect(joinCodeSchema.parse(typed)).toBe(clean);
});

test.each([
  `https://example.org${invitationPath('JPE2ABCX')}`,
  `Join 10:30 CLUB2345. Open https://example.org${invitationPath('JPE2ABCX')} and sign in, or enter: JPE2ABCX. See you!`,
  'Join Kovač home in the app Recycling Rewards. Sign in, then enter this household code: JPE2ABCX\n',
])('a pasted invitation gives its code: %j', (pasted) => {
  expect(joinCodeSchema.parse(pasted)).toBe('JPE2ABCX');
});
