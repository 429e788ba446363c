import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

import type { Settings } from '../config/settings';
import type { Clock } from '../lib/context';

export const securityHeaders = ({ mapTiles }: Settings): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // TLS is the proxy's job. Without one, an upgraded request would reach nothing.
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:', 'https:', ...(mapTiles ? [new URL(mapTiles.url).origin] : [])],
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });

/** Open to any origin, which is safe because no call trusts a cookie. */
export const crossOrigin = cors({ exposedHeaders: ['Date', 'ETag', 'Retry-After'], maxAge: 7200 });

/** The app counts down against this header, so it must come from the server's one clock. */
export function dateHeader(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader('Date', new Date(clock()).toUTCString());
    next();
  };
}

/** A bin pays for every byte, and has no use for a browser's headers. Its calls are answered only with JSON. */
export function exceptForBins(handler: RequestHandler): RequestHandler {
  return (request, response, next) => (request.url.startsWith('/bin/') ? next() : handler(request, response, next));
}
