import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, signInToApp, test } from '../kit/index.ts';
import { setUpKitchen } from './kitchen.ts';

const untilKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('the web app is a small download, can be installed, and opens with no network', async ({
  coop,
  page,
  context,
}) => {
  const { chef, press, see, seeQuantity, openTab } = await setUpKitchen(coop, page);
  const files = new Set<string>();
  context.on(
    'request',
    (request) => request.url().startsWith(`${coop.url}/app/`) && files.add(request.url()),
  );
  await signInToApp(page, chef);
  await press('Add Leeks');
  await untilKept(page);

  let bytes = 0;
  for (const file of files) bytes += gzipSync(await (await fetch(file)).arrayBuffer()).length;
  expect([...files].join()).toMatch(/entry-\w+\.js/);
  expect(bytes).toBeLessThan(900_000);

  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/app/' });
  for (const { src } of manifest.icons)
    expect((await fetch(`${coop.url}/app/${src}`)).status).toBe(200);

  await coop.stop();
  await context.setOffline(true);
  await page.goto(manifest.start_url);
  await see('Offline');
  await seeQuantity('Leeks', 1);
  await openTab('Orders');
  await see('No orders yet');
});

test('an open web app moves to a new release by itself, and keeps the selection', async ({
  coop,
  page,
}) => {
  // In front of the real server, this plays a deployment: a changed page, and a worker that lists it.
  let released = false;
  const front = createServer(async (request, response) => {
    const { authorization = '', 'content-type': type } = request.headers;
    const body = type && Buffer.concat(await request.toArray());
    const answer = await fetch(coop.url + request.url, {
      method: request.method,
      headers: { authorization, ...(type && { 'content-type': type }) },
      body,
    }).catch(() => Response.error());
    response.writeHead(answer.status || 502, {
      'content-type': answer.headers.get('content-type') ?? '',
    });
    if (!released || !/(index\.html|service-worker\.js)/.test(request.url))
      return response.end(await answer.bytes());
    response.end(
      (await answer.text())
        .replace('<title>', '<meta name="release"><title>')
        .replaceAll('revision:"', 'revision:"next'),
    );
  }).listen(0, '127.0.0.1');
  await once(front, 'listening');

  const { chef, press, seeQuantity } = await setUpKitchen(coop, page);
  await signInToApp(page, chef, `http://127.0.0.1:${front.address().port}/app/`);
  await press('Add Leeks');
  await untilKept(page);

  released = true;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.locator('meta[name=release]')).toBeAttached();
  await seeQuantity('Leeks', 1);
  front.close();
  front.closeAllConnections();
});
