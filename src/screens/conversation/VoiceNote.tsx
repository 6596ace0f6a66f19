/** The news under the voices. Its room is kept, so that it moves no control. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FixedHeightText } from '../../components/FixedHeightText';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useCapabilities, useCapabilitiesProgress } from '../../state/robot';

export function VoiceNote({ deviceId, news }: { deviceId: string; news?: string }): ReactElement {
  const { t } = useTranslation();
  const lists = useCapabilities(deviceId);
  const progress = useCapabilitiesProgress(deviceId);
  useAnnouncement(news);

  let [testID, text] = ['hear-tip', t('conversation.voiceLead') as string];
  if (news) {
    [testID, text] = ['forced-voice', news];
  } else if (!lists) {
    [testID, text] = ['lists-pending', t(progress === null ? 'choices.noList' : 'choices.loading')];
  } else if (lists.incomplete) {
    [testID, text] = ['lists-incomplete', t('choices.incomplete')];
  }
  return (
    <View>
      <FixedHeightText
        kind="hint"
        tone={news ? 'text' : 'quiet'}
        numberOfLines={useIsNarrow() ? 4 : 2}
        aria-live="polite"
        testID={testID}
      >
        {text}
      </FixedHeightText>
      {!lists && progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={text} percent={Math.round(progress * 100)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 0, right: 0, bottom: 4 },
});
