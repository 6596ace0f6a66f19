/** The active robot, live. A sideways swipe moves to the account's next one. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BLANK_FACE, FACES, MUTED_FACE } from '../../../protocol/catalog/faces';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FixedHeightText } from '../../components/FixedHeightText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { useLastSeenText } from '../../components/robot/useLastSeenText';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useShouldAnimate } from '../../components/useShouldAnimate';
import { useOwnedAccessories } from '../../state/catalog';
import { useBackendStatus, useSelectNeighbour } from '../../state/devices';
import { useDevice, useIsNearby, useLink, useStatus } from '../../state/robot';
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

/** How the robot is reached, or how old the card is. */
function LinkCaption({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const lastSeen = useLastSeenText(deviceId);
  const place = useIsNearby(deviceId) ? 'near' : 'afar';
  const hasNoWifi = useStatus(deviceId)?.wifi?.ssid === null;
  return (
    <FixedHeightText
      kind="description"
      numberOfLines={useIsNarrow() ? 2 : 1}
      testID={lastSeen ? 'home-last-seen' : `home-${place}`}
      style={layout.centredText}
    >
      {lastSeen ?? t(place === 'near' && hasNoWifi ? 'link.noWifi' : `link.${place}`)}
    </FixedHeightText>
  );
}

export function RobotCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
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
            {/* One width for every link, so that the name wraps the same way. */}
            <View style={[styles.pill, { width: 32 + 82 * fontScale }]}>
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
                size={156}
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
      justifyContent: 'center',
      gap: 5,
      paddingVertical: 4,
      borderRadius: 999,
      backgroundColor: palette.well,
    },
  }),
);
