import type { Routes } from '../../http/handler.ts';
import { found } from '../../refusals.ts';
import { photoType, storePhoto } from './photos.ts';

export const pictureRoutes = {
  uploadPhoto: {
    async direct({ body, write }) {
      const type = await photoType(body);
      return write((context) => storePhoto(context, body, type));
    },
  },

  getPhoto: {
    async direct({ params, services, reply }) {
      const query = services.db.reader.selectFrom('photo').selectAll().where('id', '=', params.id);
      const { type, content } = found(await query.executeTakeFirst(), 'picture');
      reply.type(type).header('cache-control', 'public, max-age=31536000, immutable');
      return content;
    },
  },
} satisfies Routes;
