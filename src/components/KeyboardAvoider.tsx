/** Keeps its content above the keyboard, which edge-to-edge Android no longer does by itself. */
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

export function KeyboardAvoider(props: ViewProps): ReactElement {
  // React Native 0.84 takes Android's hide event for a small keyboard, and keeps a strip of padding.
  const [closed, setClosed] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setClosed(false)),
      Keyboard.addListener('keyboardDidHide', () => setClosed(true)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={!closed} />;
}
