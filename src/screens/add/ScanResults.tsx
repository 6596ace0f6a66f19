import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serialSuffix } from '../../../protocol/bluetooth';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { Touchable } from '../../components/Touchable';
import { useDevices } from '../../state/devices';
import { usePairingActions, type PairingState } from '../../state/setup';

function strengthOf(rssi: number): 'strong' | 'fair' | 'weak' {
  if (rssi >= -60) {
    return 'strong';
  }
  return rssi >= -80 ? 'fair' : 'weak';
}

export function ScanResults({ results }: { results: PairingState['scanResults'] }): ReactElement {
  const { t } = useTranslation();
  const { surface } = useCardStyles();
  const { choose } = usePairingActions();
  const devices = useDevices();
  return (
    <>
      {results.map(({ peripheralId, name, rssi }) => {
        const own = devices?.find(({ serial }) => name.endsWith(serialSuffix(serial)));
        return (
          <Touchable
            key={peripheralId}
            testID="scan-result"
            onPress={() => choose(peripheralId)}
            style={[surface, layout.row, styles.row]}
          >
            <RobotFigure size={48} color="c4" />
            <View style={layout.fill}>
              <AppText kind="strong">{own?.name ?? (name || t('add.unnamed'))}</AppText>
              {own && (
                <AppText kind="hint" tone="success" testID="scan-result-yours">
                  {t('add.yours', { advertised: name })}
                </AppText>
              )}
              <AppText kind="hint">{t(`add.${strengthOf(rssi)}`)}</AppText>
            </View>
            <Icon name="chevron-forward" tone="quiet" />
          </Touchable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: 12 } });
