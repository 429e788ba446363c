import { calls } from '@recycling/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { brightness, haptics, location, phone } from '@/testing/fakePhone';
import { answer, server } from '@/testing/fakeServer';
import { launchAtHome, moveAppTo, tap } from '@/testing/launch';
import { activeCode, receiptFor } from '@/testing/samples';

const findQr = () => screen.findByRole('img', { name: /^QR code/ });
const levelsBecome = (levels) => waitFor(() => expect(phone.brightnessLevels).toEqual(levels));

test('the screen is bright and awake only while the code shows', async () => {
  await launchAtHome([activeCode('glass')]);
  await tap(/^Glass/);
  await levelsBecome([1]);
  await waitFor(() => expect(phone.isKeptAwake).toBe(true));

  moveAppTo('background');
  await levelsBecome([1, 0.3]);
  moveAppTo('active');
  await levelsBecome([1, 0.3, 1]);
  await tap('Back');
  await tap('No, I still have it');

  await levelsBecome([1, 0.3, 1, 0.3]);
  await waitFor(() => expect(phone.isKeptAwake).toBe(false));
  expect(brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a confirmation swaps the QR for the points, with a tap and an announcement, whatever a late reply says', async () => {
  const codes = [];
  const code = activeCode('plastic');
  await launchAtHome(codes);
  answer(calls.issueCode, () => codes[codes.push(code) - 1]);
  await tap('New code');
  await tap(/Bottles, tubs/);
  await findQr();
  expect(screen.queryByText('+10 points')).toBeNull();

  // The canned server goes on calling the code active, as a reply that was already on its way would.
  act(() => server.hub.codeUsed(receiptFor(code)));
  await screen.findByText('+10 points');
  await waitFor(() => server.hub.householdChanged({}));

  await levelsBecome([1, 0.3]);
  expect(screen.getByText('+10 points')).toBeOnTheScreen();
  expect(screen.getByText('Night owl')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
  expect(haptics.notificationAsync.mock.calls).toEqual([['success']]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining('+10 points'));
});

test('a cancel that fails says so and keeps the QR, and a retry ends the code', async () => {
  const code = activeCode('metal');
  await launchAtHome([code]);
  await tap(/^Metal/);
  await tap('Cancel code');
  await tap('Yes, cancel it');
  expect(await screen.findByText(/^No answer from the server/)).toBeOnTheScreen();
  expect(phone.brightnessLevels).toEqual([1]);

  answer(calls.cancelCode, () => Object.assign(code, { status: 'cancelled' }));
  await tap('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  await levelsBecome([1, 0.3]);
  await waitFor(() => expect(phone.scheduled).toEqual([]));
});
