import { hash } from 'node:crypto';

import { toHttpRequest } from '@recycling/contract';
import { adminCalls, pictureTypes } from '@recycling/contract/admin';
import { LRUCache } from 'lru-cache';

import { findPicture, savePicture } from '../../models/admin/pictures';
import { orNotFound, ApiError } from '../../lib/apiError';
import type { AdminController } from '../shared/controller';

export const uploadPicture: AdminController<'uploadPicture'> = async ({ database }, { body: bytes }) => {
  const { fileTypeFromBuffer } = await import('file-type');
  const detected = await fileTypeFromBuffer(bytes);
  const type = pictureTypes.find((allowed) => allowed === detected?.mime);
  if (!type) throw new ApiError('bad_request', 'The file is not a PNG, JPEG or WebP picture.');

  const id = hash('sha256', bytes, 'base64url');
  await database.write((tx) => savePicture(tx, { id, type, bytes }));
  return { imageUrl: toHttpRequest(adminCalls.readPicture, { params: { id } }).url };
};

/** Slow downloads of a picture share one copy in memory. The id is the hash of the bytes, so no entry goes stale. */
const pictureCache = new LRUCache<string, { type: string; bytes: Uint8Array }>({
  maxSize: 64 * 2 ** 20,
  sizeCalculation: ({ bytes }) => bytes.length,
});

export const readPicture: AdminController<'readPicture'> = async ({ database }, { params }) => {
  const { type, bytes } =
    pictureCache.get(params.id) ?? orNotFound(await findPicture(database.read, params.id), 'picture');
  pictureCache.set(params.id, { type, bytes });
  return { type, isPermanent: true, content: [bytes] };
};
