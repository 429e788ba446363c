import { expect, test, vi } from 'vitest';

import { races } from '../testing/races';
import { looseLimits } from '../testing/serverFleet';
import { TestCity } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';

// The same rows, read without their lock.
vi.mock(import('../models/households'), async (importOriginal) => {
  const households = await importOriginal();
  return {
    ...households,
    lockHousehold: households.findHousehold,
    async lockHouseholdOfToken(db, { token }) {
      const code = await db.selectFrom('codes').select('householdId').where('token', '=', token).executeTakeFirst();
      return code && households.findHousehold(db, { id: code.householdId });
    },
  };
});

// SQLite runs one write at a time, so only PostgreSQL can miss the lock. There the gate makes every race a loss.
test.runIf(postgresUrl).for(Object.entries(races))(
  'without the household lock it is untrue that %s',
  async ([, race]) => {
    const city = await TestCity.start(looseLimits);
    await expect(race(city)).rejects.toMatchObject({ name: 'AssertionError' });
  },
);
