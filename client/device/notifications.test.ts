import { Platform } from 'react-native';

import { notifications as library } from '@/testing/fakePhone';

import { notifications } from './notifications';

test('a notification gets what its platform needs for a banner, unless it is a quiet one', async () => {
  const isAndroid = Platform.OS === 'android';
  await notifications.requestPermission('Codes');
  const importances = library.setNotificationChannelAsync.mock.calls.map(([, channel]) => channel.importance);
  expect(importances).toEqual(isAndroid ? [library.AndroidImportance.HIGH] : []);

  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
  const behaviour = (isQuiet) => handleNotification({ request: { content: { data: { isQuiet } } } });
  expect(await behaviour(false)).toMatchObject({ shouldShowBanner: true, shouldPlaySound: isAndroid });
  expect(await behaviour(true)).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});
