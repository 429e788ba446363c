import { calls } from '@recycling/contract';
import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';

import { phone } from '@/testing/fakePhone';
import { answer, resetServer, server } from '@/testing/fakeServer';
import { launchAtHome, moveAppTo, serveHousehold, tap } from '@/testing/launch';
import { activeCode, receiptFor } from '@/testing/samples';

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
  await launchAtHome([{ ...activeCode('metal'), lastScan }, glass]);
  await waitFor(() => expect(phone.scheduled.map(({ content }) => content.data.codeId)).toEqual([glass.id]));
  await tap(/^Glass/);
  act(() => server.hub.codeUsed(receiptFor(glass)));
  await screen.findByText('+10 points');
  expect(screen.queryByRole('button', { name: /^Next code/ })).toBeNull();
  await tap('Done');

  await tap(/^Metal/);
  expect(await screen.findByRole('alert', { name: /^Centar read this on .* Is your bag in\?$/ })).toBeOnTheScreen();
  expect(screen.queryByText('Print or send', { includeHiddenElements: true })).toBeNull();
});

test('Home keeps a passed code after its expiry, and no longer waits for one that was cancelled', async () => {
  const codes = [{ ...activeCode('metal'), lastScan }, activeCode('glass')];
  await launchAtHome(codes);
  await tap(/^Glass/);
  await tap('My bag is in');
  await tap('Done');
  await screen.findByRole('heading', { name: 'Waiting for the bin' });

  codes[1] = { ...codes[1], status: 'cancelled' };
  act(() => void server.hub.householdChanged({}));
  await screen.findByText('Cancelled');
  expect(screen.queryByRole('heading', { name: 'Waiting for the bin' })).toBeNull();

  codes[0] = { ...codes[0], status: 'expired', expiresAt: hoursAgo(1) };
  act(() => void server.hub.householdChanged({}));
  expect(await screen.findByText('Not known yet')).toBeOnTheScreen();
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

test('an overdue code on a hanging connection is left one read to time out, and then shows as not known', async () => {
  const code = { ...activeCode('glass'), expiresAt: new Date(Date.now() + 3_600_000).toISOString() };
  jest.useFakeTimers();
  await launchAtHome([code]);
  await screen.findByText('Glass');
  answer(calls.listCodes, () => new Promise((_resolve, reject) => setTimeout(reject, 15_000)));

  jest.setSystemTime(Date.now() + 2 * 3_600_000);

  expect(await screen.findByText('Not known yet')).toBeOnTheScreen();
  await cleanupAsync();
  jest.useRealTimers();
});
