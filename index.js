// First, since Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createNotifeePort } from './src/platform/notifications/notifeePort';

const notifications = createNotifeePort();

AppRegistry.registerComponent(name, () => () => <App notifications={notifications} />);
