import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WifiCredentials } from '../../../protocol/input';
import { AppText } from '../../components/AppText';
import { BluetoothNotice } from '../../components/robot/BluetoothNotice';
import { RobotPage } from '../../components/robot/RobotPage';
import { WifiForm } from '../../components/robot/WifiForm';
import type { RobotSession } from '../../robot/RobotSession';
import { BLANK_DRAFT } from '../../robot/setup/wifiDraft';
import { WifiSetup } from '../../robot/setup/WifiSetup';
import { useAccount } from '../../state/account';
import { useCell } from '../../state/useCell';

function WifiChangeForm({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bluetooth, toasts } = useAccount();
  const problem = useCell(bluetooth.problem);
  const [draft, setDraft] = useState(BLANK_DRAFT);
  const [control] = useState(() => new AbortController());
  const [setup] = useState(() => new WifiSetup(() => bluetooth.reach(robot, control.signal)));
  useEffect(() => () => control.abort(), [control]);
  useEffect(() => {
    if (!problem) {
      setup.scan();
    }
  }, [setup, problem]);

  const join = async (credentials: WifiCredentials): Promise<void> => {
    if (await setup.join(credentials)) {
      toasts.tell(robot.device.value.name, 'wifiChanged');
      if (!control.signal.aborted) {
        navigation.goBack();
      }
    }
  };

  return (
    <>
      <AppText kind="description">{t('wifi.changeLead')}</AppText>
      {problem ? (
        <BluetoothNotice
          problem={problem}
          onRetry={() => bluetooth.retry()}
          testID="connect-error"
        />
      ) : (
        <WifiForm setup={setup} draft={draft} onDraft={setDraft} onJoin={join} />
      )}
    </>
  );
}

export function WifiChangeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('wifi.change')}>{robot => <WifiChangeForm robot={robot} />}</RobotPage>
  );
}
