import { photoId, pictureUri } from '@food-basket/pictures';

/** A product's or a recipe's picture on its tile. The name stands beside it, so it has no text. */
export function Picture({ picture, size = 36 }: { picture: string | null; size?: number }) {
  return (
    <img
      src={pictureUri(picture)}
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
