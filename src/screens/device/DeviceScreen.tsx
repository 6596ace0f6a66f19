import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { layout } from '../../components/layout';
import { ScrollIntoView } from '../../components/PageScroll';
import { NameForm } from '../../components/robot/NameForm';
import { RobotPage } from '../../components/robot/RobotPage';
import { useDevice, useIsOffline, useLiveStatus } from '../../state/robot';
import { FirmwareCard } from './FirmwareCard';
import { ResetCard } from './ResetCard';

function DetailsCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wifi = useLiveStatus(deviceId)?.wifi;
  return (
    <Card>
      <NameForm deviceId={deviceId} />
      <LabeledValue
        label={t('device.serial')}
        value={useDevice(deviceId).serial}
        testID="device-serial"
      />
      {/* One line, so that a long network name cannot move the buttons. */}
      <View style={layout.row}>
        <AppText kind="description">{t('link.wifi')}</AppText>
        <AppText numberOfLines={1} style={styles.network} testID="device-network">
          {wifi ? (wifi.ssid ?? t('device.noNetwork')) : t('common.unknown')}
        </AppText>
      </View>
      <Button
        kind="secondary"
        label={t('wifi.change')}
        disabled={useIsOffline(deviceId)}
        onPress={() => navigation.navigate('WifiChange')}
        testID="wifi-change"
      />
    </Card>
  );
}

/** Last on the page, and never shorter than it has been, so that its changes move nothing. */
function Firmware({ deviceId }: { deviceId: string }): ReactElement {
  const [hadUpdateAtOpening] = useState(!!useDevice(deviceId).update);
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View style={{ minHeight }} onLayout={event => setMinHeight(event.nativeEvent.layout.height)}>
      <ScrollIntoView trigger={hadUpdateAtOpening}>
        <FirmwareCard deviceId={deviceId} />
      </ScrollIntoView>
    </View>
  );
}

export function DeviceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('tile.Device')}>
      {deviceId => (
        <>
          <DetailsCard deviceId={deviceId} />
          <ResetCard deviceId={deviceId} />
          <Firmware deviceId={deviceId} />
        </>
      )}
    </RobotPage>
  );
}

const styles = StyleSheet.create({ network: { flex: 1, textAlign: 'right' } });
