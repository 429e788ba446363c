import { calls } from '@recycling/contract';

import { expect, test } from './phone';
import { phoneSizes, screenCheck } from './screenCheck';

const dialog = (phone) => phone.page.getByRole('dialog');
const confirm = (phone, name) => dialog(phone).getByRole('button', { name, exact: true }).click();
const choose = (phone, name) => phone.page.getByRole('radio', { name, exact: true }).click();
const findRoles = async (resident) =>
  Object.fromEntries((await resident.household()).members.map(({ displayName, role }) => [displayName, role]));

async function family(city) {
  const ana = await city.owner('Kovač home', 'ana@example.org');
  return {
    ana,
    marko: await city.memberWith(ana, 'marko@example.org'),
    iva: await city.memberWith(ana, 'iva@example.org'),
  };
}

async function openSettings(phone, resident) {
  await phone.openAs(resident);
  await phone.openTab('Settings');
}

async function openHousehold(phone, resident) {
  await openSettings(phone, resident);
  await phone.tap(/^Household Kovač/);
}

test('a browser copies the code, and regenerating replaces it', async ({ city, phone }) => {
  const { ana } = await family(city);
  const { joinCode } = await ana.household();
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openHousehold(phone, ana);

  await phone.tap('Share code');
  await expect(phone.text(/^Code copied/)).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(joinCode);

  await phone.tap('Regenerate code');
  await confirm(phone, 'Regenerate code');
  await expect(phone.text(joinCode)).toHaveCount(0);
  await expect(phone.text((await ana.household()).joinCode)).toBeVisible();
});

test('an owner removes a member, hands over, and only then can leave', async ({ city, phone, secondPhone }) => {
  const { ana, iva } = await family(city);
  await openHousehold(phone, ana);
  await openHousehold(secondPhone, iva);
  await expect(secondPhone.button('Leave household')).toBeVisible();
  await expect(secondPhone.button(/^(Remove|Regenerate|Hand over|Delete household)/)).toHaveCount(0);
  await expect(phone.button('Leave household')).toHaveCount(0);

  await phone.tap('Remove marko');
  await confirm(phone, 'Remove');
  await expect(phone.text('2 of 10')).toBeVisible();
  await expect(phone.text((await ana.household()).joinCode)).toBeVisible();

  await phone.tap(/^Hand over household/);
  await choose(phone, 'iva');
  await phone.tap('Hand over to iva', 'Leave household');
  await confirm(phone, 'Leave household');
  await expect(phone.button('Create household')).toBeVisible();
  await expect(secondPhone.text('1 of 10')).toBeVisible();

  await secondPhone.tap('Delete household');
  await confirm(secondPhone, 'Delete household');
  await expect(secondPhone.button('Create household')).toBeVisible();

  await phone.tap('Delete account');
  await confirm(phone, 'Delete account');
  await expect(phone.field('E-mail')).toBeVisible();
  expect((await ana.attempt(calls.readAccount)).status).toBe(401);
});

test('a new name is checked, outlasts a failed save, and reaches the members list', async ({ city, phone }) => {
  const { ana } = await family(city);
  await openSettings(phone, ana);
  await phone.tap(/^Change your name/);
  await phone.field('Display name').fill('  ');
  await phone.tap('Save');
  await expect(phone.text('Use 1 to 64 characters.')).toBeVisible();

  await phone.field('Display name').fill(' Ana <b>Kovač</b> ');
  await phone.page.context().setOffline(true);
  await phone.tap('Save');
  await expect(dialog(phone)).toContainText('No answer from the server');
  await phone.regainSignal();
  await phone.tap('Save', /^Household Kovač/);

  await expect(phone.page.getByRole('main').filter({ hasText: '3 of 10' })).toContainText('Ana <b>Kovač</b>');
});

test('an owner who deletes their account hands over, even if the first try fails half-way', async ({ city, phone }) => {
  const { ana, iva } = await family(city);
  await openSettings(phone, ana);
  await phone.tap('Delete account');
  await choose(phone, 'Hand over to iva');
  await phone.page.route('**/account?*', (route) => route.abort(), { times: 1 });
  await confirm(phone, 'Delete account');
  await expect(dialog(phone)).toContainText('No answer from the server');
  await confirm(phone, 'Delete account');

  await expect(phone.field('E-mail')).toBeVisible();
  expect(await findRoles(iva)).toEqual({ iva: 'owner', marko: 'member' });
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Kovač|ana@/);
});

test('a member goes alone, and an owner can take the household along', async ({ city, phone }) => {
  const { ana, marko, iva } = await family(city);
  await openSettings(phone, marko);
  await phone.tap('Delete account');
  await confirm(phone, 'Delete account');
  await expect(phone.field('E-mail')).toBeVisible();
  expect(await findRoles(iva)).toEqual({ ana: 'owner', iva: 'member' });

  await openSettings(phone, ana);
  await phone.tap('Delete account');
  await choose(phone, 'Delete it for everyone');
  await expect(dialog(phone)).toContainText('Every member loses');
  await confirm(phone, 'Delete account');
  await expect(phone.field('E-mail')).toBeVisible();
  await phone.signIn(iva.user.email);
  await expect(phone.text(/^Your household was deleted/)).toBeVisible();
});

for (const size of phoneSizes) {
  test(`Household and Settings meet WCAG 2.2 AA and fit ${size.name}`, async ({ city, phone }) => {
    test.slow();
    const check = await screenCheck(phone, size);
    async function checkDialog(opener) {
      await phone.tap(opener);
      await check(dialog(phone));
      await phone.tap('Cancel');
    }
    await openSettings(phone, (await family(city)).ana);
    await check(phone.text('Your data'));
    await checkDialog(/^Change your name/);
    await checkDialog('Delete account');
    await phone.tap(/^Household Kovač/);
    await check(phone.button('Share code'));
    await checkDialog(/^Hand over household/);
  });
}
