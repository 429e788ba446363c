import { type Access, type Call, calls, pathParameter } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { Caller } from '../testing/caller';
import { everyRow } from '../testing/everyRow';
import { signInOperator, signInPartner } from '../testing/staff';
import { TestCity } from '../testing/testCity';

const everyCall: [string, Call][] = Object.entries({ ...calls, ...adminCalls });

function send(caller: Caller, call: Call, idOf: (name: string) => string, body: unknown = {}) {
  const path = call.path.replace(pathParameter, (_match, name) => idOf(name));
  return caller.fetch(path, { method: call.method.toUpperCase(), body: call.body && JSON.stringify(body) });
}

test('every call refuses no token, a made-up one and the wrong kind', async () => {
  const city = await TestCity.start();
  const [homeless, member, bin] = [await city.signIn(), await city.owner(), await city.bin()];
  const [operator, partner] = [await signInOperator(city), await signInPartner(city)];
  const staff: [Caller, number][] = [
    [operator, 401],
    [partner, 401],
  ];
  const strangers: [Caller, number][] = [
    [city.visitor, 401],
    [new Caller(() => city.url, 'user_made-up'), 401],
  ];
  const refused: Record<Access, [Caller, number][]> = {
    anyone: [],
    user: [...strangers, ...staff, [bin, 401]],
    member: [...strangers, ...staff, [bin, 401], [homeless, 403]],
    bin: [...strangers, ...staff, [member, 401]],
    staff: [...strangers, [bin, 401], [member, 401]],
    operator: [...strangers, [bin, 401], [member, 401], [partner, 403]],
  };

  for (const [name, call] of everyCall) {
    for (const [caller, status] of refused[call.access]) {
      expect([name, (await send(caller, call, () => 'x')).status]).toEqual([name, status]);
    }
  }
  const pathsFor = (kind: Access) => everyCall.filter(([, { access }]) => access === kind).map(([, { path }]) => path);
  expect(pathsFor('anyone')).toEqual([
    '/auth/otp',
    '/auth/verify',
    '/health',
    '/health/checks',
    '/city',
    '/privacy',
    '/admin/api/sign-in',
    '/pictures/uploaded/{id}',
  ]);
  expect(pathsFor('staff')).toEqual(
    ['sign-out', 'staff', 'desk/look-ups', 'desk/uses'].map((path) => `/admin/api/${path}`),
  );
  expect([...pathsFor('user'), ...pathsFor('member')].filter((path) => path.startsWith('/admin'))).toEqual([]);
});

test("every call with an id answers 404 for another household's, and changes nothing", async () => {
  const city = await TestCity.start();
  const [victim, intruder] = [await city.owner(), await city.owner()];
  const victimsMember = await city.memberWith(victim);
  const code = await victim.issue();
  // By the first part of a path. A new kind of path fails this test until it is listed.
  const theirs: Record<string, string> = { codes: code.id, households: code.householdId };
  const belongsToNobody = /^\/(bins|episodes|quizzes|rewards|admin|pictures)\//;
  const before = await everyRow(city.context.database);

  for (const [name, call] of everyCall.filter(([, { path }]) => path.includes('{') && !belongsToNobody.test(path))) {
    const id = theirs[call.path.split('/')[1]];
    expect([name, id]).toEqual([name, expect.any(String)]);
    const userId = victimsMember.user.id;
    const { status } = await send(intruder, call, (parameter) => (parameter === 'userId' ? userId : id), {
      userId,
      printed: true,
    });
    expect([name, status]).toEqual([name, 404]);
  }
  // PostgreSQL moves a row that a lock has touched, so the order of rows is not compared.
  expect((await everyRow(city.context.database)).split(/[{}]/).sort()).toEqual(before.split(/[{}]/).sort());
});

test('every call meets malformed input with a 4xx', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '10' });
  const [member, bin] = [await city.owner(), await city.bin()];
  const operator = await signInOperator(city);
  const deep = '['.repeat(7000) + ']'.repeat(7000);

  for (const [name, call] of everyCall) {
    const caller = { bin, operator, staff: operator }[call.access] ?? member;
    const path = call.path.replace(pathParameter, 'x');
    const method = call.method.toUpperCase();
    const answerTo = async (target: string, init: RequestInit = {}) => {
      const { status, body } = await caller.fetch(target, { method, ...init });
      return [name, status, body.error];
    };

    if (call.body) {
      const fields = Object.keys(call.body.shape);
      const filled = (value: unknown) => JSON.stringify(Object.fromEntries(fields.map((field) => [field, value])));
      for (const body of ['', '{', 'null', '[]', '"text"', deep, filled({ a: 1 }), filled('\u0000'), filled(['x'])]) {
        expect(await answerTo(path, { body })).toEqual([name, 400, 'bad_request']);
      }
      expect(await answerTo(path, { body: 'no', headers: { 'Content-Encoding': 'gzip' } })).toEqual([
        name,
        400,
        'bad_request',
      ]);
      expect(await answerTo(path, { body: filled('x'.repeat((call.maxBodyKb ?? 16) * 1024)) })).toEqual([
        name,
        413,
        'too_large',
      ]);
    }
    for (const id of call.path.includes('{') ? ['%00', '%E0%A4%A', 'x'.repeat(300)] : []) {
      expect(await answerTo(call.path.replace(pathParameter, id))).toEqual([name, 400, 'bad_request']);
    }
    for (const field of Object.keys(call.query?.shape ?? {})) {
      for (const query of [`${field}=%00`, `${field}=1&${field}=2`, `${field}=${'9'.repeat(300)}`]) {
        expect(await answerTo(`${path}?${query}`)).toEqual([name, 400, 'bad_request']);
      }
    }
  }
  expect(city.logLines).toEqual([]);
});

test('bad input names its field', async () => {
  const owner = await (await TestCity.start()).owner();
  expect((await owner.fetch('/codes', { method: 'POST', body: '{"category":"wood"}' })).body.message).toMatch(
    /^category: /,
  );
  expect((await owner.fetch('/codes?limit=201')).body.message).toMatch(/^limit: /);
});
