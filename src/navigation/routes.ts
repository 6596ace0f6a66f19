/** The screens and their parameters. Most take none: they follow the account and its active robot. */
import type { NavigatorScreenParams } from '@react-navigation/native';

type TileScreen = 'Conversation' | 'Music' | 'Faces' | 'Style' | 'Device';

export type TabScreens = {
  Home: undefined;
  /** `supportSerial` brings the support form into view, with that serial number filled in. */
  Settings: { supportSerial: string } | undefined;
};

export type StackScreens = Record<
  TileScreen | 'Welcome' | 'SignIn' | 'FirstLoad' | 'WifiChange' | 'Traffic',
  undefined
> & {
  Tabs: NavigatorScreenParams<TabScreens> | undefined;
  /** `againDeviceId` sets up a robot of the account. One that still works needs `resetConfirmed`. */
  AddDevice: { againDeviceId: string; resetConfirmed?: boolean } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackScreens {}
  }
}
