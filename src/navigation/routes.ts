/** The stack's screens. None takes parameters: each follows the account and its active robot. */
type TileScreen = 'Conversation' | 'Music' | 'Faces' | 'Style' | 'Device';

export type StackScreens = Record<
  TileScreen | 'Welcome' | 'SignIn' | 'FirstLoad' | 'Tabs' | 'AddDevice' | 'WifiChange' | 'Traffic',
  undefined
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackScreens {}
  }
}
