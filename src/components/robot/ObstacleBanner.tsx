/** The one message about the active robot, with the button that fixes it. */
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  openAppSettings,
  openBluetoothSettings,
  openNetworkSettings,
} from '../../platform/systemLinks';
import { useActiveDeviceId, useDevices } from '../../state/devices';
import { useObstacle } from '../../state/obstacle';
import { useBluetoothProblem, useLink, useStatus } from '../../state/robot';
import { useToasts } from '../../state/toasts';
import type { Cause, Need, Remedy } from '../../utils/obstacle';
import { Banner } from '../Banner';
import { BannerButton } from '../BannerButton';
import { layout } from '../layout';
import { useIsNarrow } from '../useIsNarrow';

const BLUETOOTH = ['bluetooth', 'bluetooth-problem'] as const;
const PHONE_OFFLINE = ['cloud-offline-outline', 'phone-offline'] as const;

/** Causes that are not listed are Bluetooth's. */
const LOOKS: Partial<Record<Cause, readonly [icon: string, testID: string]>> = {
  bad_key: ['alert-circle-outline', 'bluetooth-problem'],
  no_network: PHONE_OFFLINE,
  unreachable: PHONE_OFFLINE,
  offline: ['cloud-offline-outline', 'robot-offline'],
  battery_flat: ['battery-dead-outline', 'robot-offline'],
  battery_low: ['battery-dead-outline', 'battery-low'],
  muted: ['mic-off-outline', 'mic-muted'],
  no_internet: ['wifi', 'robot-no-internet'],
  voice_gone: ['chatbubbles-outline', 'voice-gone'],
};

type RemedyProps = { remedy: Remedy; robot?: { id: string; serial: string } };

function RemedyButton({ remedy, robot }: RemedyProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { retry } = useBluetoothProblem();
  const support = { screen: 'Settings', params: { supportSerial: robot?.serial ?? '' } } as const;
  const setUpAgain = (): void => robot && navigate('AddDevice', { againDeviceId: robot.id });
  const buttons: Record<Remedy, [icon: string, testID: string, onPress: () => void]> = {
    setUpAgain: ['refresh', 'set-up-again', setUpAgain],
    turnOnBluetooth: ['bluetooth', 'open-settings', openBluetoothSettings],
    allowBluetooth: ['bluetooth', 'retry', retry],
    appSettings: ['settings-outline', 'open-settings', openAppSettings],
    networkSettings: ['settings-outline', 'open-settings', openNetworkSettings],
    forgetRobot: ['settings-outline', 'open-settings', openBluetoothSettings],
    pair: ['bluetooth', 'retry', retry],
    support: ['mail-outline', 'contact-support', () => navigate('Tabs', support, { pop: true })],
    changeWifi: ['wifi', 'choose-wifi', () => navigate('WifiChange', undefined, { pop: true })],
    chooseVoice: ['list', 'choose-voice', () => navigate('Conversation', undefined, { pop: true })],
  };
  const [icon, testID, onPress] = buttons[remedy];
  return <BannerButton label={t(`remedy.${remedy}`)} {...{ icon, testID, onPress }} />;
}

const REMEDY_SCREENS: Partial<Record<Remedy, string>> = {
  changeWifi: 'WifiChange',
  chooseVoice: 'Conversation',
};

export function ObstacleBanner({ needs }: { needs?: Need }): ReactElement | null {
  const { t } = useTranslation();
  const screen = useRoute().name;
  const deviceId = useActiveDeviceId();
  const robot = useDevices()?.find(({ id }) => id === deviceId);
  const obstacle = useObstacle(deviceId, needs);
  const status = useStatus(deviceId ?? '');
  const link = useLink(deviceId ?? '');
  const hasToast = useToasts().length > 0;
  const linesBesideToast = useIsNarrow() ? 1 : 2;
  if (!obstacle) {
    return null;
  }
  const { cause, remedy } = obstacle;
  const [icon, testID] = LOOKS[cause] ?? BLUETOOTH;
  // The advice can depend on the link, and on what the page needs.
  const context = needs === 'service' && link !== 'wifi' ? needs : robot ? link : undefined;
  const values = { name: robot?.name, percent: status?.batteryPct, network: status?.wifi?.ssid };
  return (
    <View testID="home-problem" style={!hasToast && layout.shrink}>
      <Banner
        icon={icon}
        testID={testID}
        message={t(`obstacle.${cause}`, { ...values, context })}
        // A small phone has room for only one message in full, and the toast soon goes.
        numberOfLines={hasToast ? linesBesideToast : undefined}
      >
        {remedy && REMEDY_SCREENS[remedy] !== screen && (
          <RemedyButton remedy={remedy} robot={robot} />
        )}
      </Banner>
    </View>
  );
}
