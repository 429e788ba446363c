import { calls } from '@recycling/contract';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useConnection } from '@/store/connection';
import { phone } from '@/testing/fakePhone';
import { answer, resetServer, server } from '@/testing/fakeServer';
import { launchAtHome, moveAppTo, serveHousehold, tap } from '@/testing/launch';
import { activeCode, pageOf, receiptFor } from '@/testing/samples';

const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const lastScan = { kind: 'check', result: 'ok', binId: 'b1', binName: 'Centar', at: hoursAgo(2) };

test('after a cancel with no answer, nothing says that the code was kept or works, until it is read again', async () => {
  const codes = [activeCode('metal')];
  await launchAtHome(codes);
  await tap(/^Metal/);
  await tap('Cancel code');
  expect(screen.getByText(/If its bag is already in a bin, it will not count/)).toBeOnTheScreen();
  resetServer();
  await tap('Yes, cancel it');
  await screen.findByText(/^No answer from the server/);
  await tap('Close');

  expect(screen.getByText(/^This code may have been cancelled/)).toBeOnTheScreen();
  expect(screen.queryByText(/this code works/)).toBeNull();

  serveHousehold(codes);
  moveAppTo('background');
  moveAppTo('active');
  await waitFor(() => expect(screen.queryByText(/may have been cancelled/)).toBeNull());
});

test('a code that a bin let pass asks whether the bag is in, and is not offered, printed or reminded of', async () => {
  const glass = activeCode('glass');
  await launchAtHome([{ ...activeCode('metal'), lastScan, passedAt: lastScan.at }, glass]);
  await waitFor(() =>
    expect(phone.scheduled.map(({ content }) => content.data.codeId).filter(Boolean)).toEqual([glass.id]),
  );
  await tap(/^Glass/);
  act(() => server.hub.codeUsed(receiptFor(glass)));
  await screen.findByText('+10 points');
  expect(screen.queryByRole('button', { name: /^Next code/ })).toBeNull();
  await tap('Done');

  await tap(/^Metal/);
  expect(await screen.findByRole('alert', { name: /^A bin read this on .* Is your bag in\?$/ })).toBeOnTheScreen();
  expect(screen.queryByText('Print or send', { includeHiddenElements: true })).toBeNull();
});

test('a key that brings back an ended code gives way to a new one', async () => {
  const codes = [{ ...activeCode('glass'), id: 'earlier', status: 'cancelled' }, activeCode('glass')];
  await launchAtHome([]);
  serveHousehold(codes);
  const keys = new Set();
  answer(calls.issueCode, ({ headers }) => codes[keys.add(JSON.stringify(headers)).size - 1]);

  await tap('New code');
  await tap(/Jars, bottles/);

  expect(await screen.findByRole('img', { name: 'QR code for glass' })).toBeOnTheScreen();
});

test('Home tells of a marked code that another member had cancelled', async () => {
  const codes = [activeCode('glass')];
  await launchAtHome(codes);
  await tap(/^Glass/);
  await tap('My bag is in');
  await tap('Done');
  await screen.findByRole('heading', { name: 'Waiting for the bin' });

  codes[0] = { ...codes[0], status: 'cancelled' };
  act(() => void server.hub.householdChanged({}));

  await screen.findByText('Cancelled');
  expect(screen.queryByRole('heading', { name: 'Waiting for the bin' })).toBeNull();
});

test('Home tells of an old bag that the city has counted, past the newest page of codes', async () => {
  const ended = (id, days) => ({ ...activeCode('glass'), id, status: 'expired', expiresAt: hoursAgo(24 * days) });
  const old = ended('old', 60);
  await launchAtHome([]);
  serveHousehold([{ ...old, receipt: receiptFor(old) }]);
  answer(calls.listCodes, () => ({ items: [ended('newer', 30)], nextCursor: '1_a' }));
  const entry = { id: 'e1', householdId: 'h1', delta: 10, reason: 'correction', refId: 'old', at: hoursAgo(0) };
  answer(calls.listPoints, () => pageOf([entry]));

  act(() => void server.hub.householdChanged({}));

  expect(await screen.findByText('+10 points')).toBeOnTheScreen();
});

test('undoing a mark that is still on its way clears it on the server too', async () => {
  const code = { ...activeCode('glass'), lastScan, passedAt: lastScan.at };
  await launchAtHome([code]);
  const sent = [];
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  answer(calls.markCode, async ({ data }) => {
    if (data.bagIn) await arrival;
    sent.push(data);
    return { ...code, ...data };
  });
  await tap(/^Glass/);
  await tap('My bag is in');
  await screen.findByText('Undo: the bag is not in');
  act(() => useConnection.setState({ isAnswering: true }));
  await tap('Undo: the bag is not in');

  await act(async () => arrive());

  await waitFor(() => expect(sent.at(-1)).toEqual({ bagIn: false }));
});
