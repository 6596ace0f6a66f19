/** A page about the active robot. */
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useActiveDeviceId } from '../../state/devices';
import { useDevice } from '../../state/robot';
import { Page, type PageProps } from '../Page';
import { LinkBanner } from './LinkBanner';
import { RobotPrompt } from './RobotPrompt';

type Props = Pick<PageProps, 'title' | 'scrollsItself'> & {
  /** What to show with no robot. The default asks for one. */
  browsing?: ReactNode;
  /** Its controls need the backend as well as the robot. */
  needsBackend?: boolean;
  /** Banners to show after the one about the link. */
  renderBanners?: (deviceId: string) => ReactNode;
  children: (deviceId: string) => ReactNode;
};

function ActiveRobotPage({
  deviceId,
  needsBackend,
  renderBanners,
  children,
  ...page
}: Omit<Props, 'browsing'> & { deviceId: string }): ReactElement {
  return (
    <Page
      {...page}
      subtitle={useDevice(deviceId).name}
      banners={
        <>
          <LinkBanner deviceId={deviceId} needsBackend={needsBackend} />
          {renderBanners?.(deviceId)}
        </>
      }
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
