import { MAX_PHOTO_BYTES } from '@food-basket/api/staff';
import QRCode from 'qrcode';
import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const png = (text) => QRCode.toBuffer(text);
const upload = (coop, body) => coop.staff.call('uploadPhoto', { body });

test('an uploaded photo is served as it came, to anyone, for good', async ({ coop }) => {
  const content = await png('apples');
  const { id, picture } = await upload(coop, content);
  expect(await coop.addProduct('Apples', { picture })).toMatchObject({ picture: `photo:${id}` });

  const response = await fetch(`${coop.url}/pictures/${id}`);
  expect(response.headers.get('content-type')).toBe('image/png');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
});

test('a file that is no JPEG, PNG or WebP, or is too large, is refused', async ({ coop }) => {
  for (const text of [
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'GIF89a......',
    '%PDF-1.7',
    '',
  ]) {
    expect(await refusal(upload(coop, Buffer.from(text))), text).toMatchObject({
      error: 'invalid',
    });
  }
  const large = Buffer.concat([await png('apples')], MAX_PHOTO_BYTES + 1);
  expect(await refusal(upload(coop, large))).toMatchObject({ error: 'too_large' });
});

test('a picture must be a bundled one or an upload', async ({ coop }) => {
  const apples = await coop.addProduct('Apples', { picture: 'red-apple' });
  for (const picture of ['unicorn', 'photo:unknown', 'https://example.org/a.png']) {
    expect((await refusal(coop.changeProduct(apples, { picture }))).fields).toHaveProperty(
      'picture',
    );
  }
});

test('a photo that nothing shows is forgotten after a day', async ({ coop }) => {
  const used = await upload(coop, await png('used'));
  const unused = await upload(coop, await png('unused'));
  await coop.addProduct('Apples', { picture: used.picture });
  coop.setClock('2026-09-29T10:01');
  const recent = await upload(coop, await png('recent'));
  await coop.runJobs();

  const status = async ({ id }) => (await fetch(`${coop.url}/pictures/${id}`)).status;
  expect(await Promise.all([used, unused, recent].map(status))).toEqual([200, 404, 200]);
});
