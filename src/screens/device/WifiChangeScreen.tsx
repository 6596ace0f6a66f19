import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { RobotPage } from '../../components/robot/RobotPage';
import { WifiForm } from '../../components/robot/WifiForm';
import { useBluetoothProblem, useIsNearby } from '../../state/robot';
import { useWifiSetup } from '../../state/setup';
import { BLANK_DRAFT } from '../../utils/wifiDraft';

function WifiChange({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nearby = useIsNearby(deviceId);
  const setup = useWifiSetup(deviceId, nearby);
  const { problem } = useBluetoothProblem();
  const [draft, setDraft] = useState(BLANK_DRAFT);
  const joined = setup.state?.phase === 'done';
  useEffect(() => {
    if (joined) {
      navigation.goBack();
    }
  }, [joined, navigation]);

  // A join's progress and outcome stay in view even if Bluetooth drops.
  const showsForm = nearby || !!setup.state;
  return (
    <>
      <AppText kind="description">{t('wifi.changeLead')}</AppText>
      {showsForm && <WifiForm setup={setup} draft={draft} onDraft={setDraft} />}
      {!showsForm && !problem && (
        <Notice kind="busy" message={t('wifi.needsBluetooth')} testID="wifi-needs-bluetooth" />
      )}
    </>
  );
}

export function WifiChangeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('wifi.change')} needs="bluetooth">
      {deviceId => <WifiChange deviceId={deviceId} />}
    </RobotPage>
  );
}
