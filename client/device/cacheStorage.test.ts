import { sqlite } from '@/testing/fakePhone';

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
