import fastifyStatic from '@fastify/static';
import { Refusal } from '@food-basket/api';
import type { FastifyInstance } from 'fastify';
import { paths } from '../paths.ts';

const HASHED_FILE = /[/\\](_expo[/\\]static|assets)[/\\]/;
const FILE_NAME = /\.\w+(\?|$)/;

export async function registerWebApps(app: FastifyInstance): Promise<void> {
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  await registerWebApp(app, '/app', paths.app);
  await registerWebApp(app, '/admin', paths.dashboard);
}

async function registerWebApp(app: FastifyInstance, prefix: string, root: string) {
  app.get(prefix, (_request, reply) => reply.redirect(`${prefix}/`));
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        setHeaders(reply, file) {
          const isHashed = HASHED_FILE.test(file.slice(root.length));
          reply.header(
            'cache-control',
            isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      // Any other address is one of the web app's own screens.
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || FILE_NAME.test(request.url))
          throw new Refusal('not_found', 'There is nothing at this address');
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}
