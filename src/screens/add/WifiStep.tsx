import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProblemNotice } from '../../components/Notice';
import { WifiForm } from '../../components/robot/WifiForm';
import { useFirstWifiSetup, usePairingActions, type PairingState } from '../../state/setup';
import type { WifiDraft } from '../../utils/wifiDraft';
import { useRemedies } from './useRemedies';

type Props = { pairing: PairingState; draft: WifiDraft; onDraft: (draft: WifiDraft) => void };

export function WifiStep({ pairing, ...form }: Props): ReactElement {
  const { t } = useTranslation();
  const { skipWifi } = usePairingActions();
  const setup = useFirstWifiSetup(!pairing.problem);
  // A robot can also be lost to another phone without the connection dropping.
  const wasTakenOver = (setup.joinState?.problem ?? setup.scan.problem) === 'bad_ticket';
  const problem = wasTakenOver ? 'bad_ticket' : pairing.problem;
  const [remedy] = useRemedies(pairing, problem);
  return (
    <>
      <WifiForm
        {...form}
        setup={setup}
        linkNotice={
          problem && (
            <ProblemNotice problem={problem} testID="wifi-error">
              <Button kind="secondary" {...remedy} />
            </ProblemNotice>
          )
        }
        otherButton={
          <Button
            kind="secondary"
            label={t('add.skipWifi')}
            onPress={skipWifi}
            testID="wifi-skip"
          />
        }
      />
      <AppText kind="hint" testID="wifi-skip-hint">
        {t('add.withoutWifiHint')}
      </AppText>
    </>
  );
}
