import { extname } from 'node:path';

import express, { type Router } from 'express';

import { packagePath } from '../config/paths';

/** Serves a single-page build from `dist/<name>`. Files in the `hashedFolders` have their content's hash in their name. */
export function webBuild(name: string, hashedFolders: string[]): Router {
  const root = packagePath(`dist/${name}`);
  const router = express.Router();
  for (const folder of hashedFolders) {
    router.use(
      `/${folder}`,
      express.static(`${root}/${folder}`, { immutable: true, maxAge: '1y', fallthrough: false }),
    );
  }
  router.use(express.static(root));
  router.get('/{*page}', (request, response, next) => {
    if (extname(request.path)) next();
    else response.sendFile('index.html', { root });
  });
  return router;
}
