import { once } from 'node:events';

import { HttpTransportType } from '@microsoft/signalr';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { listenToHub } from '../testing/hubListener';
import { TestCity } from '../testing/testCity';

const handshake = '{"protocol":"json","version":1}\u001e';
const socketTo = (city: TestCity, token: string) => new WebSocket(`${city.url}/hub?access_token=${token}`);
const refusalOf = async (socket: WebSocket) => (await once(socket, 'unexpected-response'))[1].statusCode;

test('the stock client connects with and without negotiation, and hears its own household alone', async () => {
  const city = await TestCity.start();
  const [owner, neighbour, bin] = [await city.owner(), await city.owner(), await city.bin()];
  const member = await city.memberWith(owner);
  const [{ token }, neighbours] = [await owner.issue(), await neighbour.issue()];
  const negotiated = await listenToHub(owner);
  const direct = await listenToHub(member, { skipNegotiation: true, transport: HttpTransportType.WebSockets });

  await bin.confirm(neighbours.token);
  await bin.confirm(token);

  for (const { events } of [negotiated, direct]) {
    await expect
      .poll(() => events.map(([name]) => name).filter((name) => name !== 'householdChanged'))
      .toEqual(['codeUsed', 'pointsChanged']);
    expect(JSON.stringify(events)).not.toContain(neighbours.id);
  }
});

test("the hub refuses no token and a bin's key", async () => {
  const city = await TestCity.start();
  for (const caller of [city.visitor, await city.bin()]) {
    expect((await caller.fetch('/hub/negotiate?negotiateVersion=1', { method: 'POST' })).status).toBe(401);
    expect(await refusalOf(socketTo(city, caller.token ?? ''))).toBe(401);
  }
});

test('a user has 10 connections, and a closed one frees its place', async () => {
  const city = await TestCity.start();
  const user = await city.signIn();
  const hubs = await Promise.all(Array.from({ length: 10 }, () => listenToHub(user)));
  expect(await refusalOf(socketTo(city, user.token))).toBe(429);
  await hubs[0].connection.stop();
  await expect.poll(async () => (await listenToHub(user)).connection.state).toBe('Connected');
});

test('garbage closes that socket and harms no other', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '10' });
  const owner = await city.owner();
  const bystander = await listenToHub(owner);
  const garbage = [
    '',
    'hello',
    '{\u001e',
    'null\u001e',
    '{"type":1}\u001e',
    Buffer.from([0xff, 0, 0x1e]),
    `${' '.repeat(4096)}{"type":6}\u001e`,
  ];
  const scripts = [
    ...garbage.flatMap((frame) => [[frame], [handshake, frame]]).filter((script) => script[1] !== ''),
    ['{"protocol":"messagepack","version":1}\u001e'],
    [handshake, '{"type":1,"target":"credit","arguments":[]}\u001e'],
  ];

  for (const script of scripts) {
    const socket = socketTo(city, owner.token);
    await once(socket, 'open');
    for (const frame of script) socket.send(frame);
    await once(socket, 'close');
  }

  await owner.issue();
  await expect.poll(() => bystander.events).toContainEqual(['householdChanged', {}]);
  expect(city.logLines).toEqual([]);
});

test('an idle connection is pinged, so the client keeps it', async () => {
  const city = await TestCity.start();
  const socket = socketTo(city, (await city.signIn()).token);
  await once(socket, 'open');
  socket.send(handshake);
  expect(String(await once(socket, 'message'))).toContain('{}\u001e');
  expect(String((await once(socket, 'message'))[0])).toBe('{"type":6}\u001e');
  socket.close();
});
