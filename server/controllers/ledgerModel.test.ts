import { calls, categories, type Category } from '@recycling/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hourMs } from '../rules/time';
import { TestCity } from '../testing/testCity';
import { auditLedger } from './audit';

/** The rules again, in few lines and with none of the server's code. Its city keeps UTC, so weeks are plain division. */
class Model {
  codes: { category: Category; issuedAt: number; end?: string; scanId?: string }[] = [];
  weeks = new Set<number>();
  points = 0;

  constructor(private readonly city: { now: number }) {}

  status = (code: Model['codes'][number]) =>
    code.end ?? (this.city.now > code.issuedAt + 72 * hourMs ? 'expired' : 'active');

  issue(category: Category) {
    if (this.codes.filter((code) => this.status(code) === 'active').length >= 5) return 409;
    this.codes.push({ category, issuedAt: this.city.now });
    return 201;
  }

  cancel(index: number) {
    if (this.status(this.codes[index]) === 'active') this.codes[index].end = 'cancelled';
    return this.codes[index].end === 'cancelled' ? 200 : 409;
  }

  scan(index: number, accepted: readonly Category[], scanId: string) {
    const code = this.codes[index];
    if (code.end === 'used') return { result: 'already_used', ...(code.scanId === scanId && { sameScan: true }) };
    if (this.status(code) !== 'active') return { result: 'expired' };
    if (!accepted.includes(code.category)) return { result: 'category_mismatch' };
    Object.assign(code, { end: 'used', scanId });
    const week = Math.floor((this.city.now - Date.parse('2024-01-01T00:00Z')) / (168 * hourMs));
    let streak = 1;
    while (this.weeks.has(week - streak)) streak += 1;
    this.points += 10 + (streak > 1 && !this.weeks.has(week) ? 5 * Math.min(streak, 4) : 0);
    this.weeks.add(week);
    return { result: 'ok' };
  }
}

const step = fc.record({
  action: fc.constantFrom('issue', 'issue', 'issue', 'issue again', 'cancel', 'scan', 'scan', 'scan', 'wait'),
  category: fc.constantFrom(...categories),
  back: fc.nat(3),
  atGlassBin: fc.constantFrom(false, false, true),
  attempt: fc.nat(1),
  hours: fc.constantFrom(1, 71, 72, 73, 168, 168, 340),
});

test('random issues, cancels, scans, retries and clock jumps agree with a model of the rules', async () => {
  const city = await TestCity.start({ CITY_TIME_ZONE: 'UTC', RATE_LIMIT_FACTOR: '100' });
  const [anyBin, glassBin] = [await city.bin(), await city.bin(['glass'])];
  const outcomes = new Set<unknown>();

  const agrees = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 60 }), async (steps) => {
    const owner = await city.owner();
    const model = new Model(city);
    const issued: { id: string; token: string; category: Category; key: string }[] = [];
    const issue = (category: Category, key: string) =>
      owner.attempt(calls.issueCode, { body: { category }, idempotencyKey: key });

    for (const [count, { action, category, back, atGlassBin, attempt, hours }] of steps.entries()) {
      const index = Math.max(issued.length - 1 - back, 0);
      if (action === 'wait') {
        city.now += hours * hourMs;
      } else if (action === 'issue' || issued.length === 0) {
        const { status, body } = await issue(category, `key ${count}`);
        expect(status).toBe(model.issue(category));
        outcomes.add(status);
        if (status === 201) issued.push({ ...body, key: `key ${count}` });
      } else if (action === 'issue again') {
        const { body } = await issue(category, issued[index].key);
        expect(body.id ?? body.error).toBe(category === issued[index].category ? issued[index].id : 'key_reused');
      } else if (action === 'cancel') {
        expect((await owner.attempt(calls.cancelCode, { params: { id: issued[index].id } })).status).toBe(
          model.cancel(index),
        );
      } else {
        const bin = atGlassBin ? glassBin : anyBin;
        const { body } = await bin.confirm(issued[index].token, { scanId: `scan ${attempt}` });
        expect(body).toEqual(model.scan(index, atGlassBin ? ['glass'] : categories, `${bin.id} ${attempt}`));
        outcomes.add(body.sameScan ? 'sameScan' : body.result);
      }
    }

    const { items } = await owner.call(calls.listCodes, { query: { limit: 200 } });
    expect(items.map(({ status }) => status).reverse()).toEqual(model.codes.map(model.status));
    expect((await owner.household()).points).toBe(model.points);
  });
  await fc.assert(agrees, { seed: 20270106, numRuns: 25 });

  expect(outcomes).toEqual(new Set([201, 409, 'ok', 'already_used', 'sameScan', 'expired', 'category_mismatch']));
  expect((await auditLedger(city.context.database)).flatMap(({ offenders }) => offenders)).toEqual([]);
});
