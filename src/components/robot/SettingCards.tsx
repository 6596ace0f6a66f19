/** Cards for robot settings: a title, a save state, and the control. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../../../protocol/settings';
import { useChangeSetting, useRetrySetting, useSetting } from '../../state/settings';
import { Card } from '../Card';
import { SaveBadge } from '../SaveBadge';
import { Slider } from '../Slider';
import { ToggleRow } from '../ToggleRow';

/** `id` is the control's test id, and ends those of its save states. */
type Props<K extends keyof Settings> = {
  deviceId: string;
  setting: K;
  id: string;
  description?: string;
  children?: ReactNode;
};

export function SettingBadge({ deviceId, setting, id }: Props<keyof Settings>): ReactElement {
  const { t } = useTranslation();
  return (
    <SaveBadge
      id={id}
      subject={t(`setting.${setting}`)}
      state={useSetting(deviceId, setting).state}
      onRetry={useRetrySetting(deviceId, setting)}
    />
  );
}

/** It draws nothing for a setting that the robot's firmware lacks. */
export function SettingCard({
  description,
  children,
  ...props
}: Props<keyof Settings>): ReactElement | null {
  const { t } = useTranslation();
  return useSetting(props.deviceId, props.setting).lacking ? null : (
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
  trailing?: ReactNode;
};

export function SliderCard({
  min = 0,
  max = 100,
  describe = value => `${value}%`,
  trailing,
  children,
  ...card
}: SliderProps): ReactElement {
  const { t } = useTranslation();
  const { deviceId, setting, id } = card;
  const { value, disabled } = useSetting(deviceId, setting);
  const change = useChangeSetting(deviceId);
  return (
    <SettingCard {...card}>
      {value !== undefined && (
        <Slider
          {...{ min, max, value, describe, trailing, disabled }}
          label={t(`setting.${setting}`)}
          onChange={chosen => change({ [setting]: chosen })}
          testID={id}
        />
      )}
      {children}
    </SettingCard>
  );
}

export function ToggleCard({
  label,
  children,
  ...card
}: Props<'danceToMusic' | 'speakerMode'> & { label: string }): ReactElement {
  const { deviceId, setting, id } = card;
  const { value = null, disabled } = useSetting(deviceId, setting);
  const change = useChangeSetting(deviceId);
  return (
    <SettingCard {...card}>
      <ToggleRow
        {...{ label, value, disabled }}
        onChange={on => change({ [setting]: on })}
        testID={id}
      />
      {children}
    </SettingCard>
  );
}
