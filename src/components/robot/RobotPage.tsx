/** A page about the active robot. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { RobotSession } from '../../robot/RobotSession';
import { useActiveRobot } from '../../state/account';
import { useCell } from '../../state/useCell';
import { Page, type PageProps } from '../Page';
import { LinkNotice } from './LinkNotice';
import { RobotPrompt } from './RobotPrompt';

type Props = Pick<PageProps, 'title' | 'scrollsItself'> & {
  /** What to show with no robot. The default asks for one. */
  browsing?: ReactNode;
  children: (robot: RobotSession) => ReactNode;
};

function Owned({
  robot,
  children,
  ...page
}: Omit<Props, 'browsing'> & { robot: RobotSession }): ReactElement {
  return (
    <Page {...page} subtitle={useCell(robot.device).name}>
      {!page.scrollsItself && <LinkNotice robot={robot} withAge />}
      {children(robot)}
    </Page>
  );
}

export function RobotPage({ browsing, children, ...page }: Props): ReactElement {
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
    <Owned {...page} robot={robot}>
      {children}
    </Owned>
  ) : (
    <Page {...page}>{browsing ?? <RobotPrompt />}</Page>
  );
}
