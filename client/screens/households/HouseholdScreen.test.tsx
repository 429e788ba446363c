import { calls } from '@recycling/contract';
import { screen, waitFor } from '@testing-library/react-native';

import { everythingCached, phone, sharing } from '@/testing/fakePhone';
import { answer } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';

async function openHousehold() {
  await launchAtHome();
  await tap('Settings', 'tab');
  await tap(/^Household$/);
}

test('the code is shared as a file, which goes when the account is deleted', async () => {
  await openHousehold();
  await tap('Share code');

  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalled());
  const [uri] = sharing.shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\.txt$/);
  expect(phone.files.get(uri)).toMatch(/Kovač home.*K7MP2XQ9/);
  expect(phone.clipboard).toBe('');

  const deletion = jest.fn();
  answer(calls.deleteAccount, deletion);
  await tap('Back');
  await tap('Delete account');
  expect(screen.getByText(/and so is your household/)).toBeOnTheScreen();
  await tap('Delete account');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  // Someone who joined meanwhile must not lose the household unasked.
  expect(deletion.mock.lastCall[0].params).toEqual({ deleteHousehold: false });
  expect(phone.files.size).toBe(0);
  expect(everythingCached()).not.toContain('Kovač');
});

test.each([
  ['cannot share', () => sharing.isAvailableAsync.mockResolvedValueOnce(false)],
  ['fails to share', () => sharing.shareAsync.mockRejectedValueOnce(new Error('No activity'))],
])('a phone that %s copies the code, and says so', async (_name, spoil) => {
  spoil();
  await openHousehold();
  await tap('Share code');

  expect(await screen.findByText(/^Code copied/)).toBeOnTheScreen();
  expect(phone.clipboard).toBe('K7MP2XQ9');
});
