import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

export type Tone = Extract<keyof Palette, 'text' | 'quiet' | 'error' | 'success' | 'onPrimary'>;

type Props = TextProps & { kind?: keyof typeof textStyles; tone?: Tone };

export function AppText({ kind = 'label', tone, style, ...rest }: Props): ReactElement {
  const quiet = kind === 'description' || kind === 'hint';
  const color = usePalette()[tone ?? (quiet ? 'quiet' : 'text')];
  return <Text {...rest} style={[textStyles[kind], { color }, style]} />;
}

export const textStyles = StyleSheet.create({
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 21 },
  description: { fontSize: 14, lineHeight: 20 },
  hint: { fontSize: 13, lineHeight: 18 },
});
