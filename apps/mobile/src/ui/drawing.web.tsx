import { pictureUri } from '@food-basket/pictures';
import type { DrawingProps } from './drawing';

// One element instead of a tree of shapes keeps long lists quick.
export function Drawing({ picture, size }: DrawingProps) {
  return <img alt="" src={pictureUri(picture)} width={size} height={size} draggable={false} />;
}
