import { defineEndpoints } from '../endpoint.ts';
import { anyText, bytes, id, object } from '../schema.ts';

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

export const photoEndpoints = defineEndpoints({
  uploadPhoto: {
    method: 'POST',
    path: '/staff/pictures',
    access: 'staff',
    summary: 'Store a JPEG, PNG or WebP photo of up to 2 MB, for a product, a category or a recipe',
    body: bytes,
    bodyLimit: MAX_PHOTO_BYTES,
    answer: object({ id, picture: anyText }),
  },
  getPhoto: {
    method: 'GET',
    path: '/pictures/:id',
    access: 'anyone',
    summary: 'An uploaded photo',
    answer: bytes,
  },
});
