import { pictureNames } from './names.ts';

export type PictureName = (typeof pictureNames)[number];

const PHOTO_PREFIX = 'photo:';
const bundled = new Set<string>(pictureNames);

export const isPictureName = (picture: string): picture is PictureName => bundled.has(picture);

/** The value of a `picture` field that points at an upload. */
export const photoPicture = (id: string) => `${PHOTO_PREFIX}${id}`;

/** The upload that a `picture` field points at, or null for a bundled picture or none. */
export const photoId = (picture: string | null) =>
  picture?.startsWith(PHOTO_PREFIX) ? picture.slice(PHOTO_PREFIX.length) : null;
