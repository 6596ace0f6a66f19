import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';

export function LabeledValue({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID: string;
}): ReactElement {
  return (
    <View style={layout.wrap}>
      <AppText kind="description">{label}</AppText>
      <AppText selectable testID={testID} style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}
