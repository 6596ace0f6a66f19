import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SaveState } from '../robot/settings/SettingsSync';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** `id` ends the test id, as in `saved-voice`. `subject` is spoken before the state. */
type Props = { id: string; subject: string; state: SaveState | undefined };

const LOOKS: Record<SaveState, { icon: string; tone: Tone }> = {
  saving: { icon: 'ellipsis-horizontal', tone: 'quiet' },
  saved: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'error' },
};

/** It has one size whatever it shows, so that nothing moves when the state changes. */
export function SaveBadge({ id, subject, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const spoken = state && `${subject}: ${t(`save.${state}`)}`;
  // A failure has its toast.
  useAnnouncement(state === 'saved' ? spoken : undefined);
  return (
    <View aria-live="polite" style={{ width: 20 + 72 * fontScale, height: 22 * fontScale }}>
      {state && (
        <View
          testID={`${state}-${id}`}
          accessible
          role="status"
          aria-label={spoken}
          style={styles.badge}
        >
          <Icon name={LOOKS[state].icon} tone={LOOKS[state].tone} size={15} />
          <AppText kind="hint" tone={LOOKS[state].tone}>
            {t(`save.${state}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
});
