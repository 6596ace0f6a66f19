/** Chooses the screens for who is signed in. */
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { usePageStyles } from '../components/Page';
import { AddDeviceScreen } from '../screens/add/AddDeviceScreen';
import { guardScreen } from '../screens/BrokenScreen';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { DeviceScreen } from '../screens/device/DeviceScreen';
import { WifiChangeScreen } from '../screens/device/WifiChangeScreen';
import { FacesScreen } from '../screens/faces/FacesScreen';
import { FirstLoadScreen } from '../screens/FirstLoadScreen';
import { MusicScreen } from '../screens/MusicScreen';
import { TrafficScreen } from '../screens/settings/TrafficScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StyleScreen } from '../screens/style/StyleScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAuth, useStartAccount } from '../state/auth';
import { useDevices } from '../state/devices';
import { DARK, type Palette } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { MainTabs } from './MainTabs';
import type { StackScreens } from './routes';
import { useOpenTappedNotice } from './useOpenTappedNotice';

const Stack = createNativeStackNavigator<StackScreens>();
const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take drags from sliders. The edge still does.
  fullScreenGestureEnabled: false,
};
const AT_SIGN_IN = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

const sharedScreens = (
  <>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen name="Conversation" component={ConversationScreen} />
    <Stack.Screen name="Music" component={MusicScreen} />
    <Stack.Screen name="Faces" component={FacesScreen} />
    <Stack.Screen name="Style" component={StyleScreen} />
    <Stack.Screen name="Device" component={DeviceScreen} />
    {__DEV__ && <Stack.Screen name="Traffic" component={TrafficScreen} />}
  </>
);

function themeOf(palette: Palette): Theme {
  const { primary, page, card, text, border, error } = palette;
  const colors = { primary, background: page, card, text, border, notification: error };
  return { ...DefaultTheme, dark: palette === DARK, colors };
}

export function AppNavigation(): ReactElement {
  const auth = useAuth();
  const signedIn = auth.kind === 'signedIn';
  const loading = useDevices() === null && signedIn;
  const palette = usePalette();
  const { page } = usePageStyles();
  const startAccount = useStartAccount();
  const navigation = useNavigationContainerRef<StackScreens>();
  const [ready, setReady] = useState(false);
  useOpenTappedNotice(ready ? navigation : null);
  if (auth.kind === 'launching') {
    return <View style={page} />;
  }
  return (
    <NavigationContainer
      ref={navigation}
      theme={themeOf(palette)}
      documentTitle={{ enabled: false }}
      initialState={!signedIn && auth.problem ? AT_SIGN_IN : undefined}
      onReady={() => {
        startAccount();
        setReady(true);
      }}
    >
      <StatusBar barStyle={palette === DARK ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guardScreen}>
        {!signedIn && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {!signedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {loading ? <Stack.Screen name="FirstLoad" component={FirstLoadScreen} /> : sharedScreens}
        {signedIn && <Stack.Screen name="AddDevice" component={AddDeviceScreen} />}
        {signedIn && <Stack.Screen name="WifiChange" component={WifiChangeScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
