import { z } from 'zod';
import type { EndpointTable, ErrorTable } from './endpoint';

/** The path of an uploaded photo. The app loads pictures from no other host. */
export const photoUrl = z
  .string()
  .regex(/^\/v1\/photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'not_an_uploaded_photo');

export const photoEndpoints = {
  'POST /photos': {
    summary: 'Upload a photo, which is turned upright, resized and stripped of metadata',
    body: z.object({ base64: z.string() }),
    response: z.object({ url: z.string() }),
    status: 201,
  },
  'GET /photos/:id': {
    summary: 'A photo, which never changes',
    public: true,
    query: z.object({ size: z.enum(['small', 'large']).default('large') }),
    produces: 'image/webp',
  },
} as const satisfies EndpointTable;

export const photoErrors = {
  not_a_photo: [422, 'That is not a readable JPEG, PNG or WebP photo'],
  photo_too_large: [413, 'A photo may have at most 25 MB and 110 megapixels'],
} as const satisfies ErrorTable;
