import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { NameForm } from '../../components/robot/NameForm';
import { RobotPage } from '../../components/robot/RobotPage';
import type { RobotSession } from '../../robot/RobotSession';
import { useIsOffline } from '../../state/robot';
import { useCell } from '../../state/useCell';
import { FirmwareCard } from './FirmwareCard';
import { UnbindDialog } from './UnbindDialog';

function DeviceCards({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useCell(robot.device);
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <FirmwareCard robot={robot} />
      <Card>
        <LabeledValue label={t('device.serial')} value={device.serial} testID="device-serial" />
        <NameForm device={device} saveLabel={t('common.save')} />
      </Card>
      <Card title={t('link.wifi')} description={t('device.wifiLead')}>
        <Button
          kind="secondary"
          label={t('wifi.change')}
          disabled={useIsOffline(robot)}
          onPress={() => navigation.navigate('WifiChange')}
          testID="wifi-change"
        />
      </Card>
      <Card title={t('device.unbind')} description={t('device.unbindLead')}>
        <Button
          kind="danger"
          label={t('device.unbind')}
          onPress={() => setConfirming(true)}
          testID="unbind"
        />
      </Card>
      {confirming && <UnbindDialog robot={robot} onClose={() => setConfirming(false)} />}
    </>
  );
}

export function DeviceScreen(): ReactElement {
  const { t } = useTranslation();
  return <RobotPage title={t('tile.Device')}>{robot => <DeviceCards robot={robot} />}</RobotPage>;
}
