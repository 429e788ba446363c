import { cleanupAsync } from '@testing-library/react-native';

import { phone, sqlite } from '../fakePhone';

interface Stored {
  secureStore: Record<string, string>;
  rows: { key: string; value: string }[];
}

/**
 * Leaves the phone as a release did, and adds the test that every release's storage must pass. The app reads its
 * storage as it loads, so each release needs a test file of its own, which imports none of the app before this call.
 */
export function testUpgradeFrom(stored: Stored, expectAtHome?: () => Promise<void>): void {
  const database = sqlite.openDatabaseSync();
  database.execSync('create table shelf (key text primary key, value text not null)');
  for (const { key, value } of stored.rows) database.runSync('insert into shelf values (?, ?)', key, value);
  phone.secrets = new Map(Object.entries(stored.secureStore));
  const { expectToOpenWhole } = jest.requireActual<typeof import('./opensWhole')>('./opensWhole');

  test('what the release stored on a phone opens whole, with no signal', () =>
    expectToOpenWhole(Number(stored.rows.find(({ key }) => key === 'clock')?.value), expectAtHome)
      // Also after a failure, the app must stop its timers while they are still fake.
      .finally(cleanupAsync)
      .finally(jest.useRealTimers));
}
