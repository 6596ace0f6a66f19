import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { NameForm } from '../../components/robot/NameForm';
import { RobotPage } from '../../components/robot/RobotPage';
import { useDevice, useIsOffline, useLiveStatus } from '../../state/robot';
import { FirmwareCard } from './FirmwareCard';
import { UnbindDialog } from './UnbindDialog';

function WifiCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wifi = useLiveStatus(deviceId)?.wifi;
  return (
    <Card title={t('link.wifi')} description={t('device.wifiLead')}>
      <LabeledValue
        label={t('device.network')}
        value={wifi ? (wifi.ssid ?? t('device.noNetwork')) : t('common.unknown')}
        testID="device-network"
      />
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

function DeviceCards({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const { serial } = useDevice(deviceId);
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <FirmwareCard deviceId={deviceId} />
      <Card>
        <LabeledValue label={t('device.serial')} value={serial} testID="device-serial" />
        <NameForm deviceId={deviceId} saveLabel={t('common.save')} />
      </Card>
      <WifiCard deviceId={deviceId} />
      <Card title={t('device.unbind')} description={t('device.unbindLead')}>
        <Button
          kind="danger"
          label={t('device.unbind')}
          onPress={() => setConfirming(true)}
          testID="unbind"
        />
      </Card>
      {confirming && <UnbindDialog deviceId={deviceId} onClose={() => setConfirming(false)} />}
    </>
  );
}

export function DeviceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('tile.Device')}>
      {deviceId => <DeviceCards deviceId={deviceId} />}
    </RobotPage>
  );
}
