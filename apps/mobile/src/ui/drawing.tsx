import { pictureSvg } from '@food-basket/pictures';
import { SvgXml } from 'react-native-svg';

export type DrawingProps = { picture: string | null; size: number };

/** A bundled picture, with no tile. */
export function Drawing({ picture, size }: DrawingProps) {
  return <SvgXml xml={pictureSvg(picture)} width={size} height={size} />;
}
