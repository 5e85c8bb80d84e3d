import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { createClosure, deleteClosure, listClosures } from './closures.ts';
import { findHits } from './hits.ts';

export const closureRoutes = {
  listClosures: async (context) => wholeList(await listClosures(context)),
  async previewClosure(context, { query }) {
    const hits = await findHits(context, query);
    return { people: new Set(hits.map((hit) => hit.person_id)).size, hits };
  },
  createClosure: (context, { body }) => createClosure(context, body),
  deleteClosure: (context, { params }) => deleteClosure(context, params.id),
} satisfies Routes;
