import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak a message when it appears on the screen in front. Do not also put
 * `aria-live` on a `View` around it, or TalkBack speaks it twice. On `Text`, only browsers read it.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (message && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
