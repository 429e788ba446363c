import { calls, hubPath } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import compression from 'compression';
import express, { type Express } from 'express';

import { packagePath } from '../config/paths';
import type { Context } from '../lib/context';
import { identifyUser } from '../controllers/shared/callers';
import { negotiation } from '../hub/protocol';
import { readBearerToken, createAuthorizer } from '../middleware/access';
import { errorHandler } from '../middleware/errors';
import { crossOrigin, dateHeader, exceptForBins, securityHeaders } from '../middleware/headers';
import { oneReplyAtATime, throttleErrors, FairQueue } from '../middleware/fairQueue';
import { ApiError } from '../lib/apiError';
import { adminRoutes } from './adminRoutes';
import { appRoutes } from './appRoutes';
import { mountCalls } from './mount';
import { openApiDocument } from './openApi';
import { webBuild } from './webBuild';

function noSuchCall(): never {
  throw new ApiError('not_found', 'No such call. /openapi.json lists them all.');
}

export function createApp(context: Context): Express {
  const app = express();
  const queue = new FairQueue(context.settings.rateLimitFactor);
  const guards = { authorize: createAuthorizer(context), queue };
  const compress = compression();
  app.set('trust proxy', context.settings.trustProxy);
  app.disable('x-powered-by');

  app.use(oneReplyAtATime, dateHeader(context.clock), exceptForBins(securityHeaders(context.settings)));
  app.use(exceptForBins(crossOrigin));
  // Only reads have replies that are worth compressing.
  app.use(
    exceptForBins((request, response, next) => (request.method === 'GET' ? compress(request, response, next) : next())),
  );

  mountCalls(app, context, guards, calls, appRoutes);
  mountCalls(app, context, guards, adminCalls, adminRoutes);

  app.use((request, _response, next) => queue.pace(request).then(next));
  app.post(`${hubPath}/negotiate`, async (request, response) => {
    await identifyUser(context, readBearerToken(request));
    response.json(negotiation());
  });

  let description: Buffer | undefined;
  app.get('/openapi.json', (_request, response) =>
    response
      .type('json')
      .end((description ??= Buffer.from(JSON.stringify(openApiDocument({ ...calls, ...adminCalls }))))),
  );
  app.use('/app', webBuild('app', ['_expo', 'assets']));
  app.use('/pictures', express.static(packagePath('content/pictures'), { maxAge: '1d' }));
  app.use('/admin/api', noSuchCall);
  app.use('/admin', webBuild('admin', ['assets']));
  app.get('/', (_request, response) => response.redirect('/app/'));

  app.use(noSuchCall);
  app.use(throttleErrors(queue), errorHandler(context.log));
  return app;
}
