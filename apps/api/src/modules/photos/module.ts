import { DAY_MS } from '@food-rescue/core/rules/japan-time';
import { LARGEST_PHOTO_BYTES } from '@food-rescue/core/rules/photos';
import type { Module } from '../../platform/module';
import { spendAllowance, type Limit } from '../limits/service';
import { readPhoto, storePhoto } from './service';

const UPLOADS: Limit = { name: 'photo uploads', most: 200, perMs: DAY_MS };
// Base64 takes four characters for three bytes.
const bodyLimit = Math.ceil(LARGEST_PHOTO_BYTES * 1.4);

export const photosModule: Module = {
  routes(route, ctx) {
    route(
      'POST /photos',
      async ({ userId, body }) => {
        await spendAllowance(ctx, UPLOADS, userId);
        return { url: await storePhoto(ctx, Buffer.from(body.base64, 'base64'), userId) };
      },
      { bodyLimit },
    );
    route('GET /photos/:id', async ({ params, query, reply }) => {
      const bytes = await readPhoto(ctx.db, params.id, query.size);
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return bytes;
    });
  },
};
