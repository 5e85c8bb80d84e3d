import { photoId, pictureUri } from '@food-basket/pictures';
import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import { currentSession } from '@/data/session';
import { Drawing } from './drawing';
import { type ColorName, radius, useColors } from './theme';

type Props = {
  /** A bundled picture's name, or an upload. */
  picture: string | null;
  size?: number;
  ground?: ColorName;
};

/** A picture on its rounded tile. The words beside it say the same, so it is not read aloud. */
export const Picture = memo(function Picture({ picture, size = 52, ground = 'sunken' }: Props) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: Math.max(radius.control, size / 4),
        backgroundColor: useColors()[ground],
      }}
    >
      {photoId(picture) ? (
        <Image
          alt=""
          recyclingKey={picture}
          source={pictureUri(picture, currentSession()?.server)}
          style={{ width: size, height: size }}
        />
      ) : (
        <Drawing picture={picture} size={Math.round(size * 0.68)} />
      )}
    </View>
  );
});
