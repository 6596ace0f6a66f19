/** A page about the active robot. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { RobotSession } from '../../robot/RobotSession';
import { useActiveRobot } from '../../state/account';
import { useCell } from '../../state/useCell';
import { Page, type PageProps } from '../Page';
import { LinkBanner } from './LinkBanner';
import { RobotPrompt } from './RobotPrompt';

type Props = Pick<PageProps, 'title' | 'scrollsItself'> & {
  /** What to show with no robot. The default asks for one. */
  browsing?: ReactNode;
  /** Banners to show after the one about the link. */
  renderBanners?: (robot: RobotSession) => ReactNode;
  children: (robot: RobotSession) => ReactNode;
};

function ActiveRobotPage({
  robot,
  renderBanners,
  children,
  ...page
}: Omit<Props, 'browsing'> & { robot: RobotSession }): ReactElement {
  return (
    <Page
      {...page}
      subtitle={useCell(robot.device).name}
      banners={
        <>
          <LinkBanner robot={robot} withAge />
          {renderBanners?.(robot)}
        </>
      }
    >
      {children(robot)}
    </Page>
  );
}

export function RobotPage({ browsing, renderBanners, children, ...page }: Props): ReactElement {
  const navigation = useNavigation();
  const active = useActiveRobot();
  const [robot] = useState(active);
  // If the robot changed under the page, the next tap would land on the wrong one.
  useEffect(() => {
    if (active !== robot && navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [active, robot, navigation]);

  return robot ? (
    <ActiveRobotPage {...page} robot={robot} renderBanners={renderBanners}>
      {children}
    </ActiveRobotPage>
  ) : (
    <Page {...page}>{browsing ?? <RobotPrompt />}</Page>
  );
}
