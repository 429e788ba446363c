import { activeCode, receiptFor } from '@/testing/samples';

import { reduceCodeFlow, startFlow, visitCodes } from './codeFlow';

const exit = { type: 'GO_BACK' };

/** Code view, opened on the first of these codes. Each step returns the flow after it. */
function open(...categories) {
  let codes = categories.map((category) => ({ ...activeCode(category), id: category, isWaiting: false }));
  let [now, hasSignal] = [Date.now(), true];
  let flow = startFlow(categories[0], now);
  const send = (action = { type: 'tick' }) => (flow = reduceCodeFlow(flow, { action, codes, now, hasSignal }));
  const change = (id, fields) => {
    codes = codes.map((code) => (code.id === id ? { ...code, ...fields } : code));
    return send();
  };
  send();
  return {
    send,
    change,
    wait: (seconds) => ((now += seconds * 1000), send()),
    signal: (isThere) => ((hasSignal = isThere), send()),
    confirm: (id) =>
      change(id, { status: 'used', receipt: { ...receiptFor(codes[0]), usedAt: new Date(now).toISOString() } }),
    summary: () => visitCodes(flow, codes).map(({ id }) => id),
  };
}

test('a confirmation moves on after a pause to the next ready code, and the last to the summary', () => {
  const view = open('plastic', 'paper', 'glass', 'metal');
  view.change('paper', { printed: true });
  view.change('glass', { passedAt: new Date().toISOString() });

  expect(view.confirm('plastic')).toMatchObject({ step: 'movingOn', shownId: 'plastic' });
  expect(view.wait(2.9).shownId).toBe('plastic');
  expect(view.wait(0.1)).toMatchObject({ step: 'code', shownId: 'metal' });
  view.change('metal', { isWaiting: true });

  expect(view.wait(3).step).toBe('summary');
  expect(view.summary()).toEqual(['plastic', 'metal']);
});

test('one bag stays on its receipt, and a quiet tick changes nothing', () => {
  const view = open('glass');
  const flow = view.confirm('glass');
  expect(flow.step).toBe('code');
  expect(view.wait(60)).toBe(flow);
});

test('the summary has neither a bag that went in elsewhere nor one of two days ago', () => {
  const view = open('plastic', 'paper', 'glass');
  view.confirm('glass');
  view.confirm('plastic');
  view.wait(3);
  view.wait(48 * 3600);

  view.confirm('paper');

  expect(view.wait(3)).toMatchObject({ step: 'code', shownId: 'paper' });
  expect(view.summary()).toEqual(['paper']);
});

test('a bag counts when the user has swiped on before its receipt, and the shown code stays', () => {
  const view = open('plastic', 'paper');
  view.send({ type: 'leave', to: { codeId: 'paper' } });
  expect(view.confirm('plastic')).toMatchObject({ step: 'code', shownId: 'paper' });
  expect(view.summary()).toEqual(['plastic']);
});

test('undoing a mark stops the move to the next code', () => {
  const view = open('plastic', 'paper');
  view.change('plastic', { isWaiting: true });
  view.change('plastic', { isWaiting: false });
  expect(view.wait(3)).toMatchObject({ step: 'code', shownId: 'plastic', bags: [] });
});

test('"My bag is in" is offered with no signal, after a passed check, or after 10 silent seconds', () => {
  expect(open('glass').signal(false).offersMark).toBe(true);
  expect(open('glass').change('glass', { passedAt: new Date().toISOString() }).offersMark).toBe(true);

  const view = open('glass', 'paper');
  expect([view.wait(9.9).offersMark, view.wait(0.1).offersMark]).toEqual([false, true]);
  expect(view.send({ type: 'leave', to: { codeId: 'paper' } }).offersMark).toBe(false);
});

test('leaving a code that showed with no signal asks first, even once the signal is back', () => {
  const view = open('glass', 'paper');
  view.signal(false);
  view.signal(true);

  expect(view.send({ type: 'leave', to: { codeId: 'paper' } })).toMatchObject({
    shownId: 'glass',
    leavingFor: { codeId: 'paper' },
  });
  const after = view.send({ type: 'answer' });

  expect([after.shownId, after.mustAsk, after.leavingFor]).toEqual(['paper', false, undefined]);
});

test('a receipt answers the question', () => {
  const view = open('glass');
  view.signal(false);
  expect(view.send({ type: 'leave', to: { exit } }).leavingFor).toEqual({ exit });
  const after = view.confirm('glass');
  expect([after.mustAsk, after.leavingFor]).toEqual([false, undefined]);
});
