import { calls } from '@recycling/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { differenceInCalendarISOWeeks, format } from 'date-fns';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { localPushNotifier } from '@/services/pushNotifier';
import { notifications, phone } from '@/testing/fakePhone';
import { answer, server } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';
import { account, activeCode, receiptFor } from '@/testing/samples';

test('a code gets a reminder a day before it expires, which its confirmation replaces', async () => {
  const code = activeCode('glass');
  await launchAtHome([code]);
  await waitFor(() =>
    expect(phone.scheduled).toMatchObject([{ content: { title: 'Glass: your code expires tomorrow' } }]),
  );
  expect(phone.scheduled[0].trigger.seconds / 3600).toBeCloseTo(48, 1);

  act(() => server.hub.codeUsed(receiptFor(code)));

  await waitFor(() => expect(phone.scheduled).toEqual([]));
  expect(phone.tray).toMatchObject([{ content: { title: '+10 points', body: 'Glass at Centar' } }]);

  act(() => phone.tapNotification({ notification: { request: phone.tray[0] } }));
  expect(await screen.findByText('The bin has your bag. Thank you!')).toBeOnTheScreen();
});

test('the toggle withdraws the reminders and silences confirmations', async () => {
  const [glass, paper] = [activeCode('glass'), activeCode('paper')];
  await launchAtHome([glass, paper]);
  await waitFor(() => expect(phone.scheduled).toHaveLength(2));

  await tap('Settings', 'tab');
  await tap(/^Notifications/, 'switch');
  await waitFor(() => expect(phone.scheduled).toEqual([]));
  act(() => server.hub.codeUsed(receiptFor(glass)));
  await tap(/^Notifications/, 'switch');

  await waitFor(() => expect(phone.scheduled).toMatchObject([{ content: { data: { codeId: paper.id } } }]));
  expect(phone.tray).toEqual([]);
});

test('someone who says no is not asked again on each return to the app', async () => {
  notifications.getPermissionsAsync
    .mockResolvedValueOnce({ granted: false, canAskAgain: true })
    .mockResolvedValueOnce({ granted: false, canAskAgain: true });
  expect([await localPushNotifier.register(), await localPushNotifier.register()]).toEqual([false, false]);
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('Expo Go has notifications on iOS alone', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  expect(await localPushNotifier.register()).toBe(Platform.OS === 'ios');
  isRunningInExpoGo.mockReturnValue(false);
});

test('a streak gets a reminder on its last day', async () => {
  await launchAtHome();
  const household = { ...account.household, lastActiveWeek: format(Date.now(), "RRRR-'W'II") };
  answer(calls.readAccount, () => ({ ...account, household }));

  act(() => void server.hub.householdChanged({}));

  await waitFor(() => expect(phone.scheduled).toMatchObject([{ content: { title: 'Your streak needs a bag today' } }]));
  const due = new Date(Date.now() + phone.scheduled[0].trigger.seconds * 1000);
  expect([due.getDay(), differenceInCalendarISOWeeks(due, Date.now())]).toEqual([0, 1]);
});
