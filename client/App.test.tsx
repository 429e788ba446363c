import { calls } from '@recycling/contract';
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { everythingCached, phone } from '@/testing/fakePhone';
import { answer, refuse, resetServer, server } from '@/testing/fakeServer';
import { launch, launchAtHome, moveAppTo, serveHousehold, tap } from '@/testing/launch';
import { account, activeCode } from '@/testing/samples';

test('signing in keeps the token in secure storage alone, and leads through setup to Home', async () => {
  answer(calls.requestPasscode, () => undefined);
  answer(calls.signIn, () => ({ token: 'secret-token', user: account.user }));
  answer(calls.readAccount, () => ({ ...account, household: null }));
  answer(calls.createHousehold, () => {
    serveHousehold([]);
    return account.household;
  });
  launch();

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.org');
  await tap('Send passcode');
  fireEvent.changeText(await screen.findByLabelText('Passcode'), '008266');
  await tap('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Household name'), 'Kovač home');
  await tap('Create household');

  expect(await screen.findByText('21 points')).toBeOnTheScreen();
  expect(phone.secrets.get('session')).toContain('secret-token');
  expect(everythingCached()).not.toContain('secret-token');
});

test('a cold start with no signal shows a QR from SQLite', async () => {
  await launchAtHome([activeCode('glass')]);
  await screen.findByText(/^Expires in/);
  await cleanupAsync();
  queryClient.clear();
  resetServer();

  launch();
  expect(screen.getByText('21 points')).toBeOnTheScreen();
  await tap(/^Glass/);

  expect(await screen.findByRole('img', { name: 'QR code for glass' })).toBeOnTheScreen();
});

test('a 401 signs out and wipes the phone, while a server fault keeps everything', async () => {
  const code = activeCode('glass');
  await launchAtHome([code]);
  await waitFor(() => expect(phone.scheduled).toHaveLength(1));

  refuse(calls.readAccount, 'internal');
  act(() => void server.hub.householdChanged({}));
  expect(await screen.findByText(/^Could not refresh/)).toBeOnTheScreen();
  expect(everythingCached()).toContain(code.token);

  refuse(calls.readAccount, 'unauthorized');
  act(() => void server.hub.householdChanged({}));
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(everythingCached()).not.toMatch(new RegExp(`${code.token}|Kovač`));
  expect(phone.secrets.get('session')).not.toContain('secret-token');
  await waitFor(() => expect(phone.scheduled).toEqual([]));
});

test('coming to the foreground refetches, and an answer overrules a phone that says it is offline', async () => {
  const codes = [];
  await launchAtHome(codes);
  act(() => phone.changeNetwork({ isConnected: false }));
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();

  moveAppTo('background');
  codes.push(activeCode('metal'));
  moveAppTo('active');

  expect(await screen.findByText(/^Expires in/)).toBeOnTheScreen();
  expect(screen.queryByText(/^You are offline/)).toBeNull();
});

test('history, Settings and Household render, in either language', async () => {
  await launchAtHome([{ ...activeCode('paper'), status: 'cancelled' }]);

  await tap('Codes history');
  expect(await screen.findByRole('button', { name: /^Paper/ })).toHaveTextContent(/Cancelled/);
  await tap('Back');
  await tap('Settings', 'tab');
  await tap(/^Srpski/, 'radio');
  await tap(/^Domaćinstvo/);

  expect(await screen.findByText('K7MP2XQ9')).toBeOnTheScreen();
  expect(screen.getByText('Vlasnik')).toBeOnTheScreen();
});
