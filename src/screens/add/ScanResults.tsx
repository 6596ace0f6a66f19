import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { Touchable } from '../../components/Touchable';
import type { Pairing } from '../../robot/setup/Pairing';
import { useCell } from '../../state/useCell';

function strengthOf(rssi: number): 'strong' | 'fair' | 'weak' {
  if (rssi >= -60) {
    return 'strong';
  }
  return rssi >= -80 ? 'fair' : 'weak';
}

export function ScanResults({ pairing }: { pairing: Pairing }): ReactElement {
  const { t } = useTranslation();
  const { surface } = useCardStyles();
  return (
    <>
      {useCell(pairing.state).sightings.map(({ peripheralId, name, rssi }) => (
        <Touchable
          key={peripheralId}
          testID="scan-result"
          onPress={() => pairing.choose(peripheralId)}
          style={[surface, layout.row, styles.row]}
        >
          <RobotFigure size={48} color="c4" />
          <View style={layout.fill}>
            <AppText kind="strong">{name || t('add.unnamed')}</AppText>
            <AppText kind="hint">{t(`add.${strengthOf(rssi)}`)}</AppText>
          </View>
          <Icon name="chevron-forward" tone="quiet" />
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: 12 } });
