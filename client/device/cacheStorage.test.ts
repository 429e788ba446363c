import { calls } from '@recycling/contract';
import { screen } from '@testing-library/react-native';

import { phone, sqlite } from '@/testing/fakePhone';
import { answer } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';
import { activeCode } from '@/testing/samples';

test('a full disk stops neither a sign-in nor a code, and the app says that nothing is kept', async () => {
  const database = sqlite.openDatabaseSync();
  database.execSync('pragma query_only = on');
  jest.spyOn(phone.secrets, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  const codes = [];
  answer(calls.issueCode, () => (codes[0] = activeCode('glass')));

  await launchAtHome(codes);
  expect(await screen.findByText(/nothing will be kept for offline use/)).toBeOnTheScreen();
  await tap('Code for glass');

  expect(await screen.findByRole('img', { name: 'QR code for glass' })).toBeOnTheScreen();
  database.execSync('pragma query_only = off');
});

test('a phone whose database cannot be opened keeps values in memory, and says so', async () => {
  const open = jest.spyOn(sqlite, 'openDatabaseSync').mockImplementation(() => {
    throw new Error('database or disk is full');
  });
  await jest.isolateModulesAsync(async () => {
    jest.doMock('expo-sqlite', () => sqlite);
    const { cacheStorage } = await import('./cacheStorage');
    const { useStorageStatus } = await import('./memoryFallback');

    cacheStorage.write('cache/codes', '[]');
    expect(cacheStorage.read('cache/codes')).toBe('[]');
    expect(useStorageStatus.getState().hasFailed).toBe(true);
    cacheStorage.removeByPrefix('cache/');
    expect(cacheStorage.read('cache/codes')).toBeNull();
  });
  open.mockRestore();
});
