/** The active robot, live. A sideways swipe moves to the account's next one. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BLANK_FACE, FACES, MUTED_FACE } from '../../../protocol/catalog/faces';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { useShouldAnimate } from '../../components/useShouldAnimate';
import { useTimeAgo } from '../../components/useTimeAgo';
import { useOwnedAccessories } from '../../state/catalog';
import { useBackendStatus, useSelectNeighbour } from '../../state/devices';
import { useDevice, useIsNearby, useLastSeen, useLink, useStatus } from '../../state/robot';
import { useSetting } from '../../state/settings';
import { paletteStyles } from '../../theme/usePalette';
import { StatusItems } from './StatusItems';

const SWIPE_DISTANCE = 60;
const LINK_ICONS = {
  wifi: 'wifi',
  ble: 'bluetooth',
  offline: 'cloud-offline-outline',
  connecting: 'ellipsis-horizontal',
};

const MINUTE_MS = 60_000;

/** How the robot is reached, or how old the card is. It always has a line, so the tiles stay put. */
function LinkCaption({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const offline = useLink(deviceId) === 'offline';
  const nearby = useIsNearby(deviceId);
  const { robotAt, statusAt } = useLastSeen(deviceId);
  const age = useTimeAgo(statusAt ?? robotAt);
  const statusIsOlder = !!statusAt && !!robotAt && robotAt - statusAt > MINUTE_MS;
  const lastSeen = age && t(statusIsOlder ? 'link.readingsFrom' : 'link.lastSeen', { age });
  const [text, testID] = offline
    ? [lastSeen ?? t('link.neverSeen'), 'home-last-seen']
    : [t(nearby ? 'link.near' : 'link.afar'), nearby ? 'home-near' : 'home-afar'];
  return (
    <AppText kind="description" testID={testID} style={layout.centredText}>
      {text}
    </AppText>
  );
}

export function RobotCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectNeighbour = useSelectNeighbour();
  const { name, bodyColor, fittedAccessoryIds } = useDevice(deviceId);
  const link = useLink(deviceId);
  const stale = link === 'offline';
  const shownLink = useBackendStatus() === 'connecting' && stale ? 'connecting' : link;
  const idleFaceId = useSetting(deviceId, 'idleFaceId').value;
  const idleFace = FACES.find(({ id }) => id === idleFaceId) ?? BLANK_FACE;
  const fitted = useOwnedAccessories()
    .filter(({ id }) => fittedAccessoryIds.includes(id))
    .map(item => item.name);
  const muted = useStatus(deviceId)?.micMuted;

  const swipe = Gesture.Pan()
    .withTestId('home-swipe')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-15, 15])
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= SWIPE_DISTANCE) {
        selectNeighbour(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Card testID="home-card">
          <View style={layout.wrap}>
            <AppText
              kind="header"
              role="heading"
              aria-level={2}
              testID="home-name"
              style={layout.shrink}
            >
              {name}
            </AppText>
            <View style={styles.pill}>
              <Icon name={LINK_ICONS[shownLink]} size={15} tone={stale ? 'quiet' : 'success'} />
              <AppText kind="hint" tone="text" aria-live="polite" testID="home-link">
                {t(`link.${shownLink}`)}
              </AppText>
            </View>
          </View>
          <View style={layout.centred}>
            <View
              accessible
              role="img"
              aria-label={t('home.picture', {
                color: t(bodyColor ? `style.${bodyColor}` : 'common.unknown'),
              })}
              testID={`home-robot-${bodyColor}`}
              style={stale && layout.dimmed}
            >
              <RobotFigure
                size={184}
                color={bodyColor}
                face={muted ? MUTED_FACE : idleFace}
                accessoryIds={fittedAccessoryIds}
                animated={useShouldAnimate() && !stale}
              />
            </View>
            <LinkCaption deviceId={deviceId} />
            {fitted.length > 0 && (
              <AppText kind="description" testID="home-fitted" style={layout.centredText}>
                {t('home.fitted', { list: fitted.join(t('common.separator')) })}
              </AppText>
            )}
          </View>
          <StatusItems deviceId={deviceId} />
        </Card>
      </View>
    </GestureDetector>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: 999,
      backgroundColor: palette.well,
    },
  }),
);
