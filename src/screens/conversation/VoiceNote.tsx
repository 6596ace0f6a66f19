/** The news under the voices. Its room is kept, so that it moves no control. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FixedHeightText } from '../../components/FixedHeightText';
import { ProgressBar } from '../../components/ProgressBar';
import type { Choice } from '../../components/RadioGroup';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useCapabilities, useCapabilitiesProgress } from '../../state/robot';
import { useSetting } from '../../state/settings';

type Seen = { id?: string | null; replacedId?: string | null; tappedId?: string };

/** Says each change of voice that the owner did not tap. A rollback has its toast instead. */
export function useVoiceNews(
  deviceId: string,
  voices: Choice[] | undefined,
): { news?: string; noteTap: (voiceId: string) => void } {
  const { t } = useTranslation();
  const { value: id, state } = useSetting(deviceId, 'voiceId');
  const [seen, setSeen] = useState<Seen>({ id });
  if (id !== seen.id) {
    setSeen(id === seen.tappedId || state === 'failed' ? { id } : { id, replacedId: seen.id });
  }
  const [from, to] = [seen.replacedId, id].map(one => voices?.find(({ value }) => value === one));
  const key = from?.searchOnly ? 'conversation.voiceForced' : 'conversation.voiceChanged';
  return {
    news: seen.replacedId && to ? t(key, { from: from?.label, to: to.label }) : undefined,
    noteTap: tappedId => setSeen({ id, tappedId }),
  };
}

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
