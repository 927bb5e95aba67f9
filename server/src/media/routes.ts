import multipart from '@fastify/multipart';
import { HOUR_MS } from '@mens-social/core/days';
import { LIMITS } from '@mens-social/core/limits';
import { photoKeySchema, photoQuerySchema, uploadedPhotoSchema } from '@mens-social/core/media';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { invalid, notFound, RefusalError } from '../errors';
import type { App } from '../http/app-type';
import { maySeePhoto } from './access';
import { fileName, photoStore } from './store';
import { sweepPhotos } from './sweep';
import { storeUnavailable, uploadPhoto } from './upload';

/** An upload is held in memory until its turn. It takes one of these places for each `PLACE_BYTES` of its size. */
const PLACES = 64;
const PLACE_BYTES = 2 ** 20;
/** Once half the places are taken, a man gets only this many uploads, so that a few stalled men cannot take the rest. */
const UPLOADS_EACH_WHEN_BUSY = 2;
const FORM_OVERHEAD_BYTES = 16 * 1024;

function tooLarge(): RefusalError {
  return new RefusalError(413, 'photo_too_large', 'That photo is over 5 MB. Choose a smaller photo.');
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  const part = await request.file({ throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw tooLarge();
  if (bytes && part?.fieldname === 'file') return bytes;
  throw invalid('Send one photo as multipart form data, in the field "file".');
}

export async function mediaRoutes(app: App, ctx: Context): Promise<void> {
  await app.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 } });
  ctx.jobs.every('photos', HOUR_MS, () => sweepPhotos(ctx));
  const store = photoStore(ctx.settings);
  const inHand = new Set<{ userId: string; places: number }>();

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a JPEG, PNG or WebP of up to 5 MB, in the multipart field "file"',
        consumes: ['multipart/form-data'],
        response: { 201: uploadedPhotoSchema },
      },
    },
    async (request, reply) => {
      const userId = request.user.id;
      const bytes = Math.min(Number(request.headers['content-length'] ?? Infinity), LIMITS.photoBytes);
      const upload = { userId, places: Math.ceil(bytes / PLACE_BYTES) };
      const taken = [...inHand].reduce((sum, { places }) => sum + places, 0);
      const hasHisShare = [...inHand].filter((other) => other.userId === userId).length >= UPLOADS_EACH_WHEN_BUSY;
      if (taken >= PLACES / (hasHisShare ? 2 : 1))
        throw new RefusalError(429, 'busy', 'The server is busy with other photos. Try again shortly.');
      inHand.add(upload);
      try {
        const photo = await uploadPhoto(ctx, userId, await readUpload(request));
        reply.status(201);
        return photo;
      } finally {
        inHand.delete(upload);
      }
    },
  );

  app.get(
    '/media/:photoKey',
    {
      compress: false,
      schema: {
        summary: 'A photo, as a JPEG',
        params: z.object({ photoKey: photoKeySchema }),
        querystring: photoQuerySchema,
      },
    },
    async ({ params: { photoKey: key }, query, user }, reply) => {
      const bytes =
        (await maySeePhoto(ctx.db, { key, userId: user.id })) &&
        (await store.get(fileName(key, query.size)).catch((error: unknown) => storeUnavailable(ctx, error)));
      if (!bytes) throw notFound('That photo');
      // A key's bytes never change. The token is part of the cache key, so the next man on this browser must ask.
      reply.headers({ 'cache-control': 'private, max-age=604800, immutable', vary: 'authorization' });
      return reply.type('image/jpeg').send(bytes);
    },
  );
}
