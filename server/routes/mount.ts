import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { type Call, pathParameter } from '@recycling/contract';
import type { IRouter, Request, Response } from 'express';

import type { Context } from '../lib/context';
import type { CallController, Download, PlanningController, RecordController } from '../controllers/shared/controller';
import { withIdempotency } from '../controllers/shared/idempotency';
import type { Authorizer } from '../middleware/access';
import { inputReader } from '../middleware/input';
import type { FairQueue } from '../middleware/fairQueue';

/** A read that is the same for every caller, and whose version `versionOf` gives without running it. */
interface Versioned<C extends Call> {
  versionOf(context: Context): Promise<string>;
  controller: CallController<C>;
}

type Route<C extends Call> = C extends { idempotent: true; access: 'member' }
  ? RecordController<C, unknown>
  : CallController<C> | PlanningController<C> | Versioned<C>;

/** The type demands a controller for every call. */
export type Routes<Calls extends Record<string, Call>> = { [Name in keyof Calls]: Route<Calls[Name]> };

type Reply = (request: Request, response: Response, run: () => Promise<unknown>) => Promise<void>;

function sendJson(response: Response, status: number, json: string | Buffer): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(json);
}

const downloadReply: Reply = async (_request, response, run) => {
  const { type, isPermanent, fileName, content } = (await run()) as Download;
  if (fileName) response.attachment(fileName);
  response.type(type).set('Cache-Control', isPermanent ? 'public, max-age=31536000, immutable' : 'no-store');
  await pipeline(Readable.from(content), response).catch((error: NodeJS.ErrnoException) => {
    // The caller has cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};

function plainReply({ status, reply, download, isUnhealthy }: Call): Reply {
  if (download) return downloadReply;
  return async (_request, response, run) => {
    const answer = await run();
    response.setHeader('Cache-Control', 'no-store');
    if (reply) sendJson(response, isUnhealthy?.(answer) ? 503 : status, JSON.stringify(answer));
    else response.status(status).end();
  };
}

function versionedReply(versionOf: () => Promise<string>): Reply {
  let latest: { etag: string; json: Buffer } | undefined;
  return async (request, response, run) => {
    const etag = `W/"${await versionOf()}"`;
    const isCurrent = request.headers['if-none-match']?.includes(etag);
    const json = isCurrent ? undefined : latest?.etag === etag ? latest.json : Buffer.from(JSON.stringify(await run()));
    response.set({ ETag: etag, 'Cache-Control': 'private, no-cache' });
    if (json) {
      latest = { etag, json };
      sendJson(response, 200, json);
    } else {
      response.status(304).end();
    }
  };
}

/** Serves each call at its declared path, behind its declared access and schemas. */
export function mountCalls<Calls extends Record<string, Call>>(
  router: IRouter,
  context: Context,
  { authorize, queue }: { authorize: Authorizer; queue: FairQueue },
  calls: Calls,
  routes: Routes<Calls>,
): void {
  for (const [name, route] of Object.entries(routes as Routes<Record<string, Call>>)) {
    const call = calls[name] as Call;
    const isVersioned = 'versionOf' in route;
    const controller = isVersioned ? route.controller : withIdempotency(call, route);
    const reply = isVersioned ? versionedReply(() => route.versionOf(context)) : plainReply(call);
    const readInput = inputReader(call);

    router[call.method](call.path.replace(pathParameter, ':$1'), async (request, response) => {
      const { caller, queueKey, overLimit } = await authorize(call, request);
      const input = await readInput(request, response);
      const release = await queue.take(queueKey);
      input.caller = call.access === 'anyone' ? { ...caller, release } : caller;
      input.overLimit = overLimit;
      // The queue slot is released before a download is sent, which goes at the caller's pace.
      const run = (): Promise<unknown> =>
        controller(context, input as Parameters<typeof controller>[1]).finally(release);
      await reply(request, response, run).finally(release);
    });
  }
}
