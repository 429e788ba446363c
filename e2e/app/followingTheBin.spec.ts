import { calls } from '@recycling/contract';

import { expect, test } from './phone';

test('with the hub down, polling brings a refusal, then "Put your bag in", then the receipt', async ({
  city,
  phone,
}) => {
  await (await phone.controlHub()).cut();
  await phone.openAs(await city.owner());
  await phone.tap('New code', /^Plastic/);
  const token = await phone.scan();
  const bin = await city.bin();

  await (await city.bin('b3')).check(token);
  await expect(phone.text(/^Stari grad \(made up\) did not take/)).toBeVisible();
  await bin.check(token);
  await expect(phone.text('Put your bag in')).toBeVisible();
  await expect(phone.text(/did not take|Hold this up/)).toHaveCount(0);
  expect(await phone.scan()).toBe(token);
  await bin.confirm(token);

  await expect(phone.text('+10 points')).toBeVisible();
});

test('a refusal that came while the phone was offline shows on reconnecting', async ({ city, phone }) => {
  const ana = await city.owner();
  const { token } = await ana.issue('plastic');
  const hub = await phone.controlHub();
  await phone.openAs(ana);
  await phone.loseSignal();
  await hub.cut();
  await phone.tap(/^Plastic/);
  await (await city.bin('b3')).check(token);

  hub.mend();
  await phone.regainSignal();

  await expect(phone.text(/did not take/)).toBeVisible();
});

test('after a refusal, the advice leaves out a bin that has filled up with this category meanwhile', async ({
  city,
  phone,
}) => {
  await phone.openAs(await city.owner());
  await phone.tap('New code', /^Plastic/);
  const token = await phone.scan();
  await expect(phone.text(/^Near the centre/)).toBeVisible();
  const nearest = await city.bin('b11');
  await nearest.call(calls.reportHeartbeat, { body: { binId: nearest.id, status: 'online', fill: { plastic: 95 } } });

  await (await city.bin('b3')).check(token);

  await expect(phone.page.getByRole('alert')).toContainText('Take it to Centar (made up).');
});

test('cancelling a code that a bin has read warns that its bag may not count', async ({ city, phone }) => {
  await phone.openAs(await city.owner());
  await phone.tap('New code', /^Glass/);
  await (await city.bin()).check(await phone.scan());
  await expect(phone.text('Put your bag in')).toBeVisible();

  await phone.tap('Cancel code');

  await expect(phone.page.getByRole('dialog')).toContainText(/A bin has read this code.*may not count/);
});

test('with no signal past the 72 hours a code is Expired, until the signal brings the points', async ({
  city,
  phone,
}) => {
  const ana = await city.owner();
  const { token } = await ana.issue('paper');
  const hub = await phone.controlHub();
  await phone.page.clock.install();
  await phone.openAs(ana);
  await phone.loseSignal();
  await hub.cut();
  await phone.tap(/^Paper/);
  await (await city.bin()).confirm(token);

  await phone.page.clock.fastForward(73 * 3_600_000);
  await expect(phone.text(/the points can still come/)).toBeVisible();
  await phone.regainSignal();

  await expect(phone.text('+10 points')).toBeVisible();
});
