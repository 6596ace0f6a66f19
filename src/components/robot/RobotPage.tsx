/** A page about the active robot. */
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveDeviceId, useBackendStatus } from '../../state/devices';
import { useDistinctName } from '../../state/distinctName';
import type { Need } from '../../utils/obstacle';
import { Page, type PageProps } from '../Page';
import { ObstacleBanner } from './ObstacleBanner';
import { RobotPrompt } from './RobotPrompt';
import { useLastSeenText } from './useLastSeenText';

type Props = Omit<PageProps, 'children' | 'subtitle'> & {
  /** What to show with no robot. The default asks for one. */
  browsing?: ReactNode;
  /** What its controls need, where any link to the robot is not enough. */
  needs?: Need;
  children: (deviceId: string) => ReactNode;
};

function ActiveRobotPage({
  deviceId,
  needs,
  children,
  ...page
}: Omit<Props, 'browsing'> & { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const name = useDistinctName(deviceId);
  const lastSeen = useLastSeenText(deviceId);
  const connecting = useBackendStatus() === 'connecting';
  const state = lastSeen && (connecting ? t('link.connecting') : lastSeen);
  return (
    <Page
      {...page}
      subtitle={state ? `${name} · ${state}` : name}
      banner={<ObstacleBanner needs={needs} />}
    >
      {children(deviceId)}
    </Page>
  );
}

export function RobotPage({ browsing, ...props }: Props): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const activeId = useActiveDeviceId();
  // The page stays with the first robot that it shows.
  const [deviceId, setDeviceId] = useState(activeId);
  if (deviceId === null && activeId !== null) {
    setDeviceId(activeId);
  }
  // If the robot changed under the page, the next tap would land on the wrong one.
  useEffect(() => {
    if (focused && deviceId !== null && activeId !== deviceId) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [activeId, deviceId, focused, navigation]);

  return deviceId ? (
    <ActiveRobotPage {...props} deviceId={deviceId} />
  ) : (
    <Page title={props.title} scrollsItself={props.scrollsItself}>
      {browsing ?? <RobotPrompt />}
    </Page>
  );
}
