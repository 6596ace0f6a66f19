/** Says why a robot cannot be controlled. An offline phone is not an offline robot. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount } from '../../state/account';
import { useCell } from '../../state/useCell';
import { Banner } from '../Banner';
import { useTimeAgo } from '../useTimeAgo';

const CAUSES = {
  up: 'link.robotOffline',
  down: 'link.phoneOffline',
  connecting: 'link.looking',
} as const;

/** `withAge` also says how old the values on the screen are. */
export function LinkBanner({
  robot,
  withAge,
}: {
  robot: RobotSession;
  withAge?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const network = useCell(useAccount().live.network);
  const link = useCell(robot.link);
  const { name } = useCell(robot.device);
  const age = useTimeAgo(useCell(robot.lastSeenAt));

  if (link !== 'offline') {
    return network === 'down' ? (
      <Banner testID="phone-offline" icon="bluetooth" message={t('link.bluetoothOnly', { name })} />
    ) : null;
  }
  const cause = t(CAUSES[network], { name });
  const values = age ? t('link.lastValues', { age }) : t('link.noValues');
  return (
    <Banner
      testID={{ up: 'robot-offline', down: 'phone-offline', connecting: 'connecting' }[network]}
      kind={network === 'connecting' ? 'busy' : 'info'}
      icon="cloud-offline-outline"
      message={withAge ? `${cause} ${values}` : cause}
      // Without the age, which would have it spoken again every minute.
      announcement={cause}
    />
  );
}
