import { waitFor } from '@testing-library/react-native';

import { phone } from '@/testing/fakePhone';

import { notifications } from './notifications';

test('a notification shows a banner, also after an upgrade, and a quiet one only goes to the tray', async () => {
  // 0.1.0 made this channel, at an importance that shows no banner.
  phone.channels.set('codes', 5);
  await notifications.requestPermission('Codes');

  notifications.show({ codeId: 'a', title: 'Quiet', body: '' }, true);
  notifications.show({ codeId: 'b', title: 'Loud', body: '' }, false);

  await waitFor(() => expect(phone.banners).toEqual(['Loud']));
  expect(phone.tray.map(({ content }) => content.title)).toEqual(['Quiet', 'Loud']);
});
