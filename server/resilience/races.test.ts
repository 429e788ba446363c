import { test } from 'vitest';

import { races } from '../testing/races';
import { auditedDisposals, looseLimits, ServerFleet } from '../testing/serverFleet';

test.for(Object.entries(races))('all at once, %s', async ([, race]) => {
  const fleet = await ServerFleet.start(looseLimits);
  await race(fleet);
  await auditedDisposals(fleet);
});
