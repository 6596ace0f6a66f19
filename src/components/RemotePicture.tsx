import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { SvgUri } from 'react-native-svg';
import { ignore } from '../utils/problem';

const BITMAP = /\.(png|jpe?g|webp|gif)([?#]|$)/i;

/** A catalogue item's preview from the backend. Its space stays empty if it cannot be loaded. */
export function RemotePicture({ url, size }: { url?: string; size: number }): ReactElement {
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={square} testID="remote-picture">
      {url &&
        (BITMAP.test(url) ? (
          <Image source={{ uri: url }} resizeMode="contain" style={square} />
        ) : (
          <SvgUri uri={url} {...square} onError={ignore} />
        ))}
    </View>
  );
}
