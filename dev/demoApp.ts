import express, { type Express, type Request } from 'express';

import { packagePath } from '../server/config/paths';
import type { Context } from '../server/lib/context';
import { replaceBinKey } from '../server/controllers/binKeys';
import { makeServiceCodes } from '../server/controllers/serviceCodes';
import { householdChanged } from '../server/controllers/shared/membership';
import { refreshCityStats } from '../server/controllers/maintenance';
import { binView } from '../server/controllers/shared/views';
import { createAuthorizer } from '../server/middleware/access';
import { errorHandler } from '../server/middleware/errors';
import { FairQueue } from '../server/middleware/fairQueue';
import { securityHeaders } from '../server/middleware/headers';
import { binsInService } from '../server/models/bins';
import { ApiError } from '../server/lib/apiError';
import { mountCalls } from '../server/routes/mount';
import { hourMs } from '../server/rules/time';
import { demoCalls } from './demoCalls';
import type { Mailbox } from './mailbox';
import type { MovableClock } from './movableClock';
import { allHouseholdIds } from './queries';
import type { StandInBins } from './standInBins';

/** Not from the network, nor through a proxy, nor from another site's page that runs in this computer's browser. */
function isFromThisComputer({ socket, headers }: Request): boolean {
  return (
    /^(::1$|(::ffff:)?127\.)/.test(socket.remoteAddress ?? '') &&
    /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(headers.host ?? '') &&
    !headers['x-forwarded-for'] &&
    !headers.forwarded &&
    (headers.origin === undefined || headers.origin === `http://${headers.host}`)
  );
}

/** Serves /demo: the page, and the calls that it makes. */
export function createDemoApp(context: Context, mailbox: Mailbox, clock: MovableClock, standIns: StandInBins): Express {
  const router = express.Router();
  router.use((request, _response, next) => {
    if (!isFromThisComputer(request)) throw new ApiError('forbidden', '/demo answers only the computer that runs it.');
    next();
  });

  const guards = { authorize: createAuthorizer(context), queue: new FairQueue(context.settings.rateLimitFactor) };
  mountCalls(router, context, guards, demoCalls, {
    readDemo: async ({ database, settings }) => ({
      now: clock.now(),
      timeZone: settings.cityTimeZone,
      letters: mailbox.letters,
      bins: (await binsInService(database.read)).map((bin) => binView(bin, clock.now())),
      isConnected: standIns.isConnected,
      heldBags: standIns.heldBags,
      exchange: standIns.exchange,
    }),
    showCode: (_context, { params, body }) => standIns.show(params.id, body),
    connectBins: (_context, { body }) => standIns.connect(body.isConnected),
    async advanceClock(_context, { body }) {
      clock.advance(Math.round(body.hours * hourMs));
      await refreshCityStats(context);
      // Phones take the time from responses, so make them refetch.
      await context.database.write(async (tx, publish) => {
        for (const { id } of await allHouseholdIds(tx)) publish(householdChanged(id));
      });
    },
    makeServiceCodes,
    borrowBinKey: async ({ database }, { params }) => ({ key: await replaceBinKey(database, params.id) }),
  });
  router.use(express.static(packagePath('dev/build')));
  return express().use('/demo', securityHeaders(context.settings), router, errorHandler(context.log));
}
