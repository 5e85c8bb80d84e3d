import type { Routes } from '../../http/handler.ts';
import { settleDueBaskets } from '../baskets/settle.ts';
import { getHome } from './home.ts';

export const homeRoutes = {
  getHome: {
    async direct({ services, read }) {
      await settleDueBaskets(services);
      return read(getHome);
    },
  },
} satisfies Routes;
