import { screen } from '@testing-library/react-native';

import { guideQuery } from '@/services/city';
import { usePreferences } from '@/store/preferences';
import { serverNow } from '@/store/serverClock';
import { launch, tap } from '@/testing/launch';

/** `clockLeadMs` is how far that release had found the server to be ahead. */
export async function expectToOpenWhole(clockLeadMs: number, expectAtHome?: () => Promise<void>): Promise<void> {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T10:00:00Z') });
  launch();

  expect(screen.getByText('21 points')).toBeOnTheScreen();
  expect(screen.getByText('On par')).toBeOnTheScreen();
  expect(usePreferences.getState().wantsNotifications).toBe(false);
  expect(serverNow() - Date.now()).toBe(clockLeadMs);
  expect((guideQuery.initialData as () => unknown)()).toMatchObject({
    items: [{ item: 'Jam jar', category: 'glass' }],
  });
  await expectAtHome?.();

  await tap(/^Glass/);
  await tap('Digits for a keypad');
  expect(await screen.findByText(/^4821 3907 5612 0498/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Pijaca/)).toBeOnTheScreen();

  await tap('Back');
  await tap('No, I still have it');
  await tap('Codes history');
  await tap(/^Paper/);
  expect(await screen.findByText('+10 points')).toBeOnTheScreen();
}
