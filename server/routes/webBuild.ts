import { extname } from 'node:path';

import express, { type Router } from 'express';
import precompressed from 'express-static-gzip';

import { packagePath } from '../config/paths';

/**
 * Serves a single-page build from `dist/<name>`. Files in the `hashedFolders` have their content's hash in their name,
 * and may have a precompressed copy.
 */
export function webBuild(name: string, hashedFolders: string[]): Router {
  const root = packagePath(`dist/${name}`);
  const router = express.Router();
  for (const folder of hashedFolders) {
    router.use(
      `/${folder}`,
      precompressed(`${root}/${folder}`, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
      }),
    );
  }
  router.use(express.static(root));
  router.get('/{*page}', (request, response, next) => {
    if (extname(request.path)) next();
    else response.sendFile('index.html', { root });
  });
  return router;
}
