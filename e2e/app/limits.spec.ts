import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';

import { runCommand } from '../../server/testing/commandLine';
import { signInStaff } from '../../server/testing/staff';
import { offerBun, ownerWith } from './offers';
import { expect, test } from './phone';

test('a take-back at a balance of 0 is explained on Home and in the points history', async ({ city, phone }) => {
  await offerBun(city);
  await runCommand(['operators', 'add', 'clerk@example.org'], city.env);
  const [ana, operator] = [await ownerWith(city, 20), await signInStaff(city, 'clerk@example.org')];
  await ana.call(calls.redeemReward, { params: { id: 'bun' } });
  await phone.openAs(ana);
  await expect(phone.text('0 points')).toBeVisible();

  const [{ id: codeId }] = (await ana.call(calls.listCodes)).items;
  await operator.call(adminCalls.takeBack, { body: { codeId, note: 'Empty' } });

  const reason = phone.text(/^On .* the city took back one or more of your bags/);
  await expect(reason).toBeVisible();
  await phone.tap(/^On par|^Getting started/, /^Points history/);
  await expect(phone.text('20 points earned in all')).toBeVisible();
  await expect(reason).toBeVisible();
});

const languages = {
  'en-GB': ['Code for glass', /can make codes for 2 households in 30 days.* Try again on \D*\d+/],
  'sr-Latn-BA': ['Kod za staklo', /kodove za 2 domaćinstva u 30 dana.* Pokušajte ponovo: \D*\d+/],
  'sr-Cyrl-BA': ['Код за стакло', /кодове за 2 домаћинства у 30 дана.* Покушајте поново: \D*\d+/],
} as const;

for (const [locale, [button, refusal]] of Object.entries(languages)) {
  test.describe(locale, () => {
    test.use({ locale });

    test("a mailbox's third household is told why it gets no code, and until when", async ({ city, phone }) => {
      for (const tag of [1, 2]) await (await city.owner('Home', `ana+${tag}@example.org`)).issue();
      await phone.launchSignedIn(await city.owner('Third', 'ana+3@example.org'));

      await phone.tap(button);

      await expect(phone.text(refusal)).toBeVisible();
    });
  });
}
