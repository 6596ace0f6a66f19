import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { WifiForm } from '../../components/robot/WifiForm';
import { useFirstWifiSetup, usePairingActions } from '../../state/setup';
import type { WifiDraft } from '../../utils/wifiDraft';

type Props = { draft: WifiDraft; onDraft: (draft: WifiDraft) => void };

export function WifiStep(props: Props): ReactElement {
  const { t } = useTranslation();
  const setup = useFirstWifiSetup();
  const { skipWifi, retry } = usePairingActions();
  const wasTakenOver = (setup.joinState?.problem ?? setup.scan.problem) === 'bad_ticket';
  const reconnect = (
    <Button kind="secondary" label={t('add.connect')} onPress={retry} testID="retry" />
  );
  return (
    <WifiForm {...props} setup={setup} errorAction={wasTakenOver && reconnect}>
      <Button kind="secondary" label={t('add.withoutWifi')} onPress={skipWifi} testID="wifi-skip" />
      <AppText kind="hint" testID="wifi-skip-hint">
        {t('add.withoutWifiHint')}
      </AppText>
    </WifiForm>
  );
}
