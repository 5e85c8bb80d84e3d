import { isPictureName, photoId } from './picture.ts';
import svgs from './svgs.json' with { type: 'json' };

/** A bundled picture as SVG text. No picture, or one that this release lacks, gives the basket. */
export const pictureSvg = (picture: string | null): string =>
  svgs[picture !== null && isPictureName(picture) ? picture : 'basket'];

/** An image address for any `picture` field. Uploads come from `server`, by default this origin. */
export function pictureUri(picture: string | null, server = ''): string {
  const id = photoId(picture);
  return id === null
    ? `data:image/svg+xml,${encodeURIComponent(pictureSvg(picture))}`
    : `${server}/pictures/${encodeURIComponent(id)}`;
}
