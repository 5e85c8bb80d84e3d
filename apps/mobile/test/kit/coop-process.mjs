// Holds a real server for a test file. Jest's sandbox cannot, so it runs beside it.
import { startCoop } from '../../../server/test/kit/coop.ts';

let coop;

async function open(options) {
  coop = await startCoop(options);
  const { url, staff, pickupPoint } = coop;
  const methods = Object.keys(coop).filter((key) => typeof coop[key] === 'function');
  return { url, staff, pickupPoint, methods };
}

process.on('message', async ({ id, method, args }) => {
  try {
    process.send({ id, result: await (method === 'open' ? open(...args) : coop[method](...args)) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => process.exit());
