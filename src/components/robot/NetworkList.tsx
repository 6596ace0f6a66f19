/** The networks that the robot sees, strongest first. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WifiSetup } from '../../state/setup';
import { Button } from '../Button';
import { Card } from '../Card';
import { RadioGroup } from '../RadioGroup';

type Props = { setup: WifiSetup; chosen: string; onPick: (ssid: string) => void };

// More would push the password field off the screen.
const SHOWN_AT_FIRST = 5;

export function NetworkList({ setup, chosen, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { networks, scanning } = setup.scan;
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? networks : networks.slice(0, SHOWN_AT_FIRST);
  const whyEmpty = t(scanning ? 'wifi.scanning' : 'wifi.noNetworks');
  return (
    <Card
      testID="wifi-networks"
      title={t('wifi.inRange')}
      description={networks.length === 0 ? whyEmpty : undefined}
      badge={
        <Button
          kind="plain"
          icon="refresh"
          accessibilityLabel={t('wifi.refresh')}
          busy={scanning}
          disabled={setup.joinState?.phase === 'running'}
          onPress={setup.rescan}
          testID="wifi-refresh"
        />
      }
    >
      {networks.length > 0 && (
        <RadioGroup
          id="network"
          label={t('wifi.inRange')}
          choices={shown.map(({ ssid, secured }) => ({
            value: ssid,
            label: ssid,
            hint: t(secured ? 'wifi.secured' : 'wifi.unsecured'),
          }))}
          value={chosen}
          onChange={onPick}
        />
      )}
      {shown.length < networks.length && (
        <Button
          kind="secondary"
          label={t('choices.showAll', { n: networks.length })}
          onPress={() => setShowAll(true)}
          testID="wifi-show-all"
        />
      )}
    </Card>
  );
}
