import { getModel, getVersion } from 'react-native-device-info';

export const appVersion = (): string => getVersion();

export const phoneModel = (): string => getModel();
