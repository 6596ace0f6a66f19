/** What goes wrong on Home without a tap. As banners, these stay in view and move no tile. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BannerButton } from '../../components/BannerButton';
import { BluetoothBanner } from '../../components/robot/BluetoothNotice';
import { LinkBanner } from '../../components/robot/LinkBanner';
import { useBackendStatus, useDeviceLoad } from '../../state/devices';
import { useBluetoothProblem } from '../../state/robot';

export function HomeBanners({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const bluetooth = useBluetoothProblem();
  const load = useDeviceLoad();
  // Otherwise the banner about the link already says that the backend is down.
  const backendIsUp = useBackendStatus() === 'up';
  return (
    <>
      <LinkBanner deviceId={deviceId} brief />
      {backendIsUp && load.problem && (
        <Banner
          kind="error"
          message={`${t('signIn.loadFailed')} ${t(`problem.${load.problem}`)}`}
          testID="load-error"
        >
          <BannerButton
            label={t('common.retry')}
            icon="refresh"
            busy={load.loading}
            onPress={load.reload}
            testID="reload"
          />
        </Banner>
      )}
      {bluetooth.problem && (
        <BluetoothBanner
          problem={bluetooth.problem}
          onRetry={bluetooth.retry}
          testID="bluetooth-problem"
        />
      )}
    </>
  );
}
