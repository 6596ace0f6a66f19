/** Says why a robot cannot be controlled. An offline phone is not an offline robot. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount } from '../../state/account';
import { useCell } from '../../state/useCell';
import { Banner } from '../Banner';
import { Notice } from '../Notice';
import { useTimeAgo } from '../useTimeAgo';

const CAUSES = {
  up: 'link.robotOffline',
  down: 'link.phoneOffline',
  connecting: 'link.looking',
} as const;

/** As a `banner` under a robot's controls, it also says how old their values are. */
export function LinkNotice({
  robot,
  banner,
}: {
  robot: RobotSession;
  banner?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const network = useCell(useAccount().live.network);
  const link = useCell(robot.link);
  const { name } = useCell(robot.device);
  const age = useTimeAgo(useCell(robot.lastSeenAt));
  const Message = banner ? Banner : Notice;

  if (link !== 'offline') {
    return network === 'down' ? (
      <Message
        testID="phone-offline"
        icon="bluetooth"
        message={t('link.bluetoothOnly', { name })}
      />
    ) : null;
  }
  const cause = t(CAUSES[network], { name });
  const values = age ? t('link.lastValues', { age }) : t('link.noValues');
  return (
    <Message
      testID={{ up: 'robot-offline', down: 'phone-offline', connecting: 'connecting' }[network]}
      kind={network === 'connecting' ? 'busy' : 'info'}
      icon="cloud-offline-outline"
      message={banner ? `${cause} ${values}` : cause}
      // The age changes every minute, which is no news.
      announcement={cause}
    />
  );
}
