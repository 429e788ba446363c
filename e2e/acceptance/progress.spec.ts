import type { Request } from '@playwright/test';
import { calls } from '@recycling/contract';

import { offerBun } from '../app/offers';
import { expect, test } from '../app/phone';

async function replyTo(request: Request) {
  const response = await request.response();
  const headers = JSON.stringify(await response.allHeaders());
  return { path: new URL(request.url()).pathname, headers, body: await response.text() };
}

test('check 10: Band privacy', async ({ city, phone }) => {
  const bin = await city.bin();
  const neighbours = await Promise.all(Array.from({ length: 10 }, (_, n) => city.owner(`Neighbours no. ${n}`)));
  const codes = await Promise.all(neighbours.map((neighbour) => neighbour.dispose(bin)));
  // Three bags lead only by the city's real p66, which is worked out at start. The fixed mark is five.
  const ana = await city.owner();
  for (let bags = 0; bags < 3; bags++) await ana.dispose(bin);
  await offerBun(city);
  await city.stop();
  await city.startAgain();
  await expect.poll(() => ana.call(calls.readBand)).toEqual({ band: 'leading' });

  const finished: Request[] = [];
  const frames: string[] = [];
  phone.page.on('requestfinished', (request) => finished.push(request));
  phone.page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(String(payload))));

  await phone.openAs(ana);
  await phone.tap(/^Leading/);
  await expect(phone.page.getByRole('heading', { name: 'Progress' })).toBeVisible();
  await expect(phone.text('Leading').last()).toBeVisible();

  // A neighbour earns and spends while the hub is listening. Frames keep their order, so ours comes last.
  await expect.poll(() => frames.length).toBeGreaterThan(0);
  codes.push(await neighbours[0].dispose(bin));
  const voucher = await neighbours[0].call(calls.redeemReward, { params: { id: 'bun' } });
  const own = await ana.dispose(bin);
  await expect.poll(() => frames.join()).toContain(own.id);
  await expect(phone.page.getByRole('img', { name: /: 4 disposals$/ })).toBeVisible();
  await phone.tap(/^Points history/);
  await expect(phone.text('+10')).toHaveCount(4);
  const replies = await Promise.all(finished.map(replyTo));

  const households = await Promise.all(neighbours.map((neighbour) => neighbour.household()));
  const identifiers = [
    ...households.flatMap(({ id, name, joinCode }) => [id, name, joinCode]),
    ...neighbours.flatMap(({ user }) => [user.id, user.email, user.displayName]),
    ...codes.flatMap(({ id, token }) => [id, token]),
    voucher.id,
    voucher.code,
  ];
  const received = [...replies.flatMap(({ headers, body }) => [headers, body]), ...frames].join('\n');
  expect(received).toContain(own.householdId);
  expect(identifiers.filter((identifier) => received.includes(identifier))).toEqual([]);
  expect(replies.map(({ path }) => path)).toEqual(expect.arrayContaining(['/account', '/achievements', '/points']));
  const bands = replies.filter(({ path }) => path === '/progress').map(({ body }) => body);
  expect(new Set(bands)).toEqual(new Set(['{"band":"leading"}']));
});
