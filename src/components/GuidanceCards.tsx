/** The safety guidance and the privacy statements, which several screens show. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';

const SAFETY = [
  ['safety.view', 'eye-outline'],
  ['safety.base', 'construct-outline'],
  ['safety.driving', 'car-outline'],
] as const;

const PRIVACY = [
  ['privacy.camera', 'videocam-off-outline'],
  ['privacy.wake', 'ear-outline'],
  ['privacy.mute', 'mic-off-outline'],
  ['privacy.realTime', 'flash-outline'],
  ['privacy.noAudio', 'recording-outline'],
  ['privacy.contacts', 'people-outline'],
  ['privacy.vehicle', 'car-outline'],
] as const;

type Point = (typeof SAFETY | typeof PRIVACY)[number];

function GuidanceCard({
  topic,
  points,
  children,
}: {
  topic: 'safety' | 'privacy';
  points: readonly Point[];
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t(`${topic}.title`)} testID={topic}>
      {points.map(([key, icon]) => (
        <View key={key} style={layout.row}>
          <Icon name={icon} tone="quiet" />
          <AppText kind="description" tone="text" style={layout.fill}>
            {t(key)}
          </AppText>
        </View>
      ))}
      {children}
    </Card>
  );
}

export function SafetyCard(): ReactElement {
  return <GuidanceCard topic="safety" points={SAFETY} />;
}

/** `brief` keeps the three points about what the robot sees and hears. */
export function PrivacyCard({
  brief,
  children,
}: {
  brief?: boolean;
  children?: ReactNode;
}): ReactElement {
  return (
    <GuidanceCard topic="privacy" points={brief ? PRIVACY.slice(0, 3) : PRIVACY}>
      {children}
    </GuidanceCard>
  );
}
