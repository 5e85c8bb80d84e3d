import { Refusal } from '@food-basket/api';
import { isPictureName, photoId, photoPicture } from '@food-basket/pictures';
import { fileTypeFromBuffer } from 'file-type';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import { addTime, DAY_MS } from '../../time.ts';
import { digest } from '../accounts/secrets.ts';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const TABLES_WITH_PICTURES = ['product', 'category', 'recipe'] as const;

/** By the file's content, whatever its name or its sender says. */
export async function photoType(content: Uint8Array): Promise<string> {
  const type = (await fileTypeFromBuffer(content))?.mime;
  if (type && PHOTO_TYPES.includes(type)) return type;
  throw new Refusal('invalid', 'A photo must be a JPEG, PNG or WebP file');
}

/** A photo's id is its hash, so it is stored once and can be cached for good. */
export async function storePhoto({ tx, now }: Context, content: Uint8Array, type: string) {
  const id = digest(content);
  await tx
    .insertInto('photo')
    .values({ id, type, content, created_at: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ created_at: now }))
    .execute();
  return { id, picture: photoPicture(id) };
}

export async function requirePicture({ tx }: Context, picture: string | null | undefined) {
  if (!picture || isPictureName(picture)) return;
  const photo = tx
    .selectFrom('photo')
    .select('id')
    .where('id', '=', photoId(picture) ?? '');
  if (!(await photo.executeTakeFirst())) throw wrongField('picture', 'There is no such picture');
}

/** A photo is uploaded before its form is saved, so it has a day to be used. */
export async function forgetUnusedPhotos({ tx, now }: Context): Promise<void> {
  let unused = tx.deleteFrom('photo').where('created_at', '<', addTime(now, -DAY_MS));
  for (const table of TABLES_WITH_PICTURES) {
    const used = tx.selectFrom(table).select('picture').where('picture', 'is not', null);
    unused = unused.where(sql<string>`${sql.lit(photoPicture(''))} || id`, 'not in', used);
  }
  await unused.execute();
}
