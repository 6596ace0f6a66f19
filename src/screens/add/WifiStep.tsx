import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BannerButton } from '../../components/BannerButton';
import { Button } from '../../components/Button';
import { WifiForm } from '../../components/robot/WifiForm';
import { usePairingActions, useWifiSetup, type PairingState } from '../../state/setup';
import type { ProblemCode } from '../../utils/problem';
import type { WifiDraft } from '../../utils/wifiDraft';
import { useRemedies } from './useRemedies';

/** Trouble with Bluetooth comes unasked, so it shows under the page, where it moves no field. */
export function WifiStepBanner({
  pairing,
  problem,
}: {
  pairing: PairingState;
  problem: ProblemCode;
}): ReactElement {
  const { t } = useTranslation();
  const [remedy] = useRemedies(pairing, problem);
  return (
    <Banner kind="error" message={t(`problem.${problem}`)} testID="wifi-error">
      <BannerButton {...remedy} />
    </Banner>
  );
}

type Props = { connected: boolean; draft: WifiDraft; onDraft: (draft: WifiDraft) => void };

export function WifiStep({ connected, ...form }: Props): ReactElement {
  const { t } = useTranslation();
  const { skipWifi } = usePairingActions();
  return (
    <>
      <WifiForm {...form} setup={useWifiSetup(null, connected)} hidesOutcome={!connected}>
        <Button kind="secondary" label={t('add.skipWifi')} onPress={skipWifi} testID="wifi-skip" />
      </WifiForm>
      <AppText kind="hint" testID="wifi-skip-hint">
        {t('add.withoutWifiHint')}
      </AppText>
    </>
  );
}
