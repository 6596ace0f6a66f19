/** Cards for robot settings: a title, a save state, and the control. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../../../protocol/settings';
import type { RobotSession } from '../../robot/RobotSession';
import { useSetting } from '../../state/robot';
import { Card } from '../Card';
import { SaveBadge } from '../SaveBadge';
import { Slider } from '../Slider';
import { ToggleRow } from '../ToggleRow';

/** `id` is the control's test id, and ends those of its save states. */
type Props<K extends keyof Settings> = {
  robot: RobotSession;
  setting: K;
  id: string;
  description?: string;
  children?: ReactNode;
};

export function SettingBadge({ robot, setting, id }: Props<keyof Settings>): ReactElement {
  const { t } = useTranslation();
  return (
    <SaveBadge id={id} subject={t(`setting.${setting}`)} state={useSetting(robot, setting).state} />
  );
}

export function SettingCard({
  description,
  children,
  ...props
}: Props<keyof Settings>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={t(`setting.${props.setting}`)}
      description={description}
      badge={<SettingBadge {...props} />}
    >
      {children}
    </Card>
  );
}

type SliderProps = Props<'talkativeness' | 'speechVolume' | 'volume'> & {
  min?: number;
  max?: number;
  describe?: (value: number) => string;
};

export function SliderCard({
  min = 0,
  max = 100,
  describe = value => `${value}%`,
  ...card
}: SliderProps): ReactElement {
  const { t } = useTranslation();
  const { robot, setting, id } = card;
  const { value, disabled } = useSetting(robot, setting);
  return (
    <SettingCard {...card}>
      {value !== undefined && (
        <Slider
          {...{ min, max, value, describe, disabled }}
          label={t(`setting.${setting}`)}
          onChange={chosen => robot.settings.change({ [setting]: chosen })}
          testID={id}
        />
      )}
    </SettingCard>
  );
}

/** Its children show only while the toggle is on. */
export function ToggleCard({
  label,
  children,
  ...card
}: Props<'danceToMusic' | 'speakerMode'> & { label: string }): ReactElement {
  const { robot, setting, id } = card;
  const { value = false, disabled } = useSetting(robot, setting);
  return (
    <SettingCard {...card}>
      <ToggleRow
        {...{ label, value, disabled }}
        onChange={on => robot.settings.change({ [setting]: on })}
        testID={id}
      />
      {value && children}
    </SettingCard>
  );
}
