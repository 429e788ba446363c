import { expect, test, vi } from 'vitest';

import { races } from '../testing/races';
import { looseLimits } from '../testing/serverFleet';
import { TestCity } from '../testing/testCity';
import { postgresUrl } from '../testing/throwAwayDatabase';

// The same rows, read without their lock.
vi.mock(import('../models/households'), async (importOriginal) => {
  const households = await importOriginal();
  const { findCodeByToken } = await import('../models/codes');
  return {
    ...households,
    lockHousehold: households.findHousehold,
    async lockHouseholdOfToken(db, token) {
      const code = await findCodeByToken(db, token);
      return code && households.findHousehold(db, { id: code.householdId });
    },
  };
});

// SQLite runs one write at a time, so only PostgreSQL can miss the lock.
test.runIf(postgresUrl).for(Object.entries(races))(
  'without the household lock it is untrue that %s',
  async ([, race]) => {
    const city = await TestCity.start(looseLimits);
    const untilLuckRunsOut = async () => {
      for (let round = 0; round < 20; round += 1) await race(city);
    };
    await expect(untilLuckRunsOut()).rejects.toMatchObject({ name: 'AssertionError' });
  },
);

test.skipIf(postgresUrl).for(Object.entries(races))(
  'on SQLite it holds even without the lock that %s',
  async ([, race]) => {
    await race(await TestCity.start(looseLimits));
  },
);
