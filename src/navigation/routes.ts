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
  /** `againDeviceId` sets up again a robot that is on the account, which resets it. */
  AddDevice: { againDeviceId: string } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackScreens {}
  }
}
