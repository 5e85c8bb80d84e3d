import { photoId, pictureSvg, pictureUri } from '@food-basket/pictures';

const drawings = new Map<string | null, string>();

/** A browser decodes a data address at once, which stalls a list. A blob loads in its own time. */
function addressOf(picture: string | null) {
  if (photoId(picture)) return pictureUri(picture);
  const address =
    drawings.get(picture) ??
    URL.createObjectURL(new Blob([pictureSvg(picture)], { type: 'image/svg+xml' }));
  drawings.set(picture, address);
  return address;
}

/** A product's or a recipe's picture on its tile. The name stands beside it, so it has no text. */
export function Picture({ picture, size = 36 }: { picture: string | null; size?: number }) {
  return (
    <img
      src={addressOf(picture)}
      alt=""
      width={size}
      height={size}
      loading="lazy"
      style={{
        flexShrink: 0,
        padding: photoId(picture) ? 0 : size * 0.14,
        borderRadius: size * 0.3,
        background: 'var(--sunken)',
        objectFit: 'cover',
      }}
    />
  );
}
