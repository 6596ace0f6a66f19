import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

/** With each icon, the least width that the tile has at normal text size. */
const TILES = [
  ['Conversation', 'chatbubbles-outline', 130],
  ['Music', 'musical-notes-outline', 130],
  ['Faces', 'happy-outline', 130],
  ['Style', 'color-palette-outline', 80],
  ['Device', 'hardware-chip-outline', 80],
] as const;

export function Tiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { surface } = useCardStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {TILES.map(([screen, icon, width]) => (
        <Touchable
          key={screen}
          testID={`tile-${screen.toLowerCase()}`}
          onPress={() => navigation.navigate(screen)}
          style={[surface, styles.tile, { flexBasis: width * fontScale }]}
        >
          <Icon name={icon} size={24} />
          <AppText kind="strong">{t(`tile.${screen}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: { flexGrow: 1, flexShrink: 1, padding: 14, gap: 8 },
});
