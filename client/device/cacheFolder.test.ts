import { Platform } from 'react-native';

import { phone } from '@/testing/fakePhone';

import { cacheFolder } from './cacheFolder';

test("an iPhone's cache leaves the folder that is backed up, with what it held", () => {
  phone.files.set('file:///documents/SQLite/cache.db', 'codes');
  const [folder, file] = Platform.select({
    ios: ['file:///cache/SQLite/', 'file:///cache/SQLite/cache.db'],
    android: [undefined, 'file:///documents/SQLite/cache.db'],
  });

  expect([cacheFolder(), cacheFolder()]).toEqual([folder, folder]);
  expect([...phone.files]).toEqual([[file, 'codes']]);
});
