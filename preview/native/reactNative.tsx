/** react-native-web, plus the system text size that a phone applies by itself. */
import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import type { ScaledSize, TextProps } from 'react-native';
import * as web from 'react-native-web';
import { phoneSettings, watchPhoneSettings } from '../phoneSettings';

export * from 'react-native-web';

const readScale = (): number => (phoneSettings().largeText ? 2 : 1);
let fontScale = readScale();
watchPhoneSettings(() => {
  fontScale = readScale();
});

const useFontScale = (): number => useSyncExternalStore(watchPhoneSettings, () => fontScale);

export function useWindowDimensions(): ScaledSize {
  return { ...web.useWindowDimensions(), fontScale: useFontScale() };
}

function scaling(Base: ComponentType<TextProps>): ComponentType<TextProps> {
  return function Scaled({ allowFontScaling, maxFontSizeMultiplier, ...props }): ReactElement {
    const scale = Math.min(
      useFontScale(),
      allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity),
    );
    if (scale === 1) {
      return <Base {...props} />;
    }
    const { fontSize = 14, lineHeight } = web.StyleSheet.flatten(props.style) ?? {};
    return (
      <Base
        {...props}
        style={[
          props.style,
          { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
        ]}
      />
    );
  };
}

export const Text = scaling(web.Text);
export const TextInput = scaling(web.TextInput as unknown as ComponentType<TextProps>);
