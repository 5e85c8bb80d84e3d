import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const PATIENCE_MS = 20_000;

/**
 * Lets the requests under way finish, and then hangs up. Node would also wait for the connections
 * that browsers and proxies merely keep open.
 */
export function stopGracefully(app: FastifyInstance): void {
  let underWay = 0;
  app.server.on('request', (_request, response) => {
    underWay += 1;
    response.once('close', () => {
      underWay -= 1;
    });
  });
  app.addHook('preClose', async () => {
    app.server.close();
    const deadline = performance.now() + PATIENCE_MS;
    while (underWay > 0 && performance.now() < deadline) await setTimeout(20);
    app.server.closeAllConnections();
  });
}
