import { calls } from '@recycling/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { everythingCached, haptics } from '@/testing/fakePhone';
import { answer, server } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';
import { activeCode, receiptFor } from '@/testing/samples';
import { setSession } from '@/store/session';

const bin = { binId: 'b1', binName: 'Centar' };

test('two bags move on by themselves to a summary that counts only what the bin has confirmed', async () => {
  const codes = [];
  await launchAtHome(codes);
  answer(calls.issueCodes, ({ data }) => ({ items: codes.push(...data.categories.map(activeCode)) && codes }));
  await tap('New code');
  await tap('Several bags', 'radio');
  await tap(/^Glass/);
  await tap(/^Metal/);
  await tap('Make 2 codes');
  await screen.findByText('Bag 1 of 2');
  const [glass] = codes;

  const scanned = (result) => ({ lastScan: { ...bin, result, kind: 'check', at: glass.createdAt } });
  Object.assign(glass, scanned('category_mismatch'));
  act(() => server.hub.codeRejected({ codeId: glass.id, ...bin, result: 'category_mismatch' }));
  await screen.findByText(/^Centar did not take/);
  Object.assign(glass, scanned('ok'), { passedAt: glass.createdAt });
  act(() => server.hub.codeChecked({ codeId: glass.id, ...bin }));
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Put your bag in'));
  act(() => server.hub.codeUsed({ ...receiptFor(glass), streakBonus: 15 }));
  await screen.findByText('+25 points');
  await screen.findByRole('img', { name: 'QR code for metal' });
  await tap('My bag is in');

  expect(await screen.findByText('Bags confirmed: 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('+25 points')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Metal/ })).toHaveTextContent(/Waiting/);
  expect(haptics.notificationAsync.mock.calls).toEqual([['error'], ['success']]);

  act(() => setSession(null));
  expect(everythingCached()).not.toMatch(/glass|metal/);
});

test('a bag that the city has counted, or taken back, says so', async () => {
  const [glass, metal] = [activeCode('glass'), activeCode('metal')];
  await launchAtHome([
    { ...glass, status: 'expired', receipt: receiptFor(glass) },
    { ...metal, status: 'used', receipt: { ...receiptFor(metal), takenBack: true } },
  ]);
  await tap('Codes history');

  await tap(/^Glass/);
  expect(await screen.findByText(/^The city has counted this bag/)).toBeOnTheScreen();
  await tap('Back');
  await waitFor(() => expect(screen.queryByText('+10 points')).toBeNull());
  await tap(/^Metal/);

  expect(await screen.findByText('Taken back')).toBeOnTheScreen();
  expect(screen.queryByText('+10 points')).toBeNull();
});
