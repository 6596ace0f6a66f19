/** The news under the voices. Its room is kept, so that it moves no control. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FixedHeightText } from '../../components/FixedHeightText';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useCapabilities, useCapabilitiesProgress } from '../../state/robot';
import { useCurrentVoice, useLanguages, useSetting } from '../../state/settings';

/** `tapped` is a new object for each tap on a voice. */
type Props = { deviceId: string; tapped: { voiceId: string } | undefined };

type History = { voiceId?: string | null; replacedId?: string | null; oldTap?: Props['tapped'] };

/** Says a change of voice that the owner did not tap. A rollback has its toast instead. */
function useVoiceNews({ deviceId, tapped }: Props): string | undefined {
  const { t } = useTranslation();
  const { value: voiceId, state } = useSetting(deviceId, 'voiceId');
  const to = useCurrentVoice(deviceId).voiceName;
  const speakers = useLanguages(deviceId).current?.voices;
  const voices = useCapabilities(deviceId)?.voices;
  const [history, setHistory] = useState<History>({ voiceId });
  if (voiceId !== history.voiceId) {
    const wasTapped = tapped !== history.oldTap && tapped?.voiceId === voiceId;
    setHistory(
      wasTapped || state === 'failed'
        ? { voiceId, oldTap: history.oldTap }
        : { voiceId, replacedId: history.voiceId, oldTap: tapped },
    );
  }
  if (!history.replacedId || !to) {
    return undefined;
  }
  const from = voices?.find(({ id }) => id === history.replacedId);
  return from && !speakers?.includes(from)
    ? t('conversation.voiceForced', { from: from.name, to })
    : t('conversation.voiceChanged', { to });
}

export function VoiceNote(props: Props): ReactElement {
  const { t } = useTranslation();
  const { languages, incomplete } = useLanguages(props.deviceId);
  const progress = useCapabilitiesProgress(props.deviceId);
  const news = useVoiceNews(props);
  useAnnouncement(news);
  const lines = useIsNarrow() ? 4 : 2;

  const [testID, text] = news
    ? ['forced-voice', news]
    : !languages
      ? ['lists-pending', t(progress === null ? 'choices.noList' : 'choices.loading')]
      : incomplete
        ? ['lists-incomplete', t('choices.incomplete')]
        : [undefined, t('conversation.voiceLead')];
  return (
    <View>
      <FixedHeightText
        kind="hint"
        tone={news ? 'text' : 'quiet'}
        numberOfLines={lines}
        aria-live="polite"
        testID={testID}
      >
        {text}
      </FixedHeightText>
      {!languages && progress !== null && (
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
