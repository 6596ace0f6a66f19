/** The networks that the robot sees, strongest first. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { WifiSetup } from '../../state/setup';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardHeading } from '../Card';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { RadioGroup, ROW_HEIGHT } from '../RadioGroup';

type Props = { setup: WifiSetup; chosen: string; onPick: (ssid: string) => void };

// The list has this much room from the start, so that the fields stay put when it arrives.
const ROWS = 4;

export function NetworkList({ setup, chosen, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { networks, scanning } = setup.scan;
  const [showAll, setShowAll] = useState(false);
  const rowHeight = Math.max(ROW_HEIGHT, 8 + 21 * useWindowDimensions().fontScale);
  const all = networks ?? [];
  const shown = showAll || all.length <= ROWS ? all : all.slice(0, ROWS - 1);
  return (
    <View testID="wifi-networks">
      <CardHeading
        title={t('wifi.inRange')}
        badge={
          <Button
            kind="plain"
            icon="refresh"
            accessibilityLabel={t('wifi.refresh')}
            busy={scanning}
            disabled={scanning || setup.state?.phase === 'running'}
            onPress={setup.rescan}
            testID="wifi-refresh"
          />
        }
      />
      <View style={{ minHeight: ROWS * rowHeight }}>
        {all.length > 0 && (
          <RadioGroup
            id="network"
            label={t('wifi.inRange')}
            choices={shown.map(({ ssid }) => ({ value: ssid, label: ssid }))}
            renderTrailing={({ value }) =>
              all.some(({ ssid, secured }) => ssid === value && secured) && (
                <Icon name="lock-closed" tone="quiet" size={16} />
              )
            }
            value={chosen}
            onChange={onPick}
          />
        )}
        {shown.length < all.length && (
          <Button
            kind="secondary"
            label={t('wifi.showAll', { n: all.length })}
            onPress={() => setShowAll(true)}
            testID="wifi-show-all"
          />
        )}
        {networks && all.length < ROWS - 1 && (
          <View style={styles.advice}>
            <AppText kind="description" style={layout.centredText}>
              {t(all.length > 0 || setup.state ? 'wifi.notListed' : 'wifi.noNetworks')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ advice: { flexGrow: 1, justifyContent: 'center' } });
