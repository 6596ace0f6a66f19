/** For words that the robot can change: whatever they are, nothing around them moves. */
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, textStyles } from './AppText';

type Kind = keyof typeof textStyles;
type Props = ComponentProps<typeof AppText> & { kind: Kind };

export const useLineHeight = (kind: Kind): number =>
  textStyles[kind].lineHeight * useWindowDimensions().fontScale;

export function FixedHeightText({ numberOfLines = 1, style, ...text }: Props): ReactElement {
  const minHeight = numberOfLines * useLineHeight(text.kind);
  return <AppText {...text} numberOfLines={numberOfLines} style={[{ minHeight }, style]} />;
}
