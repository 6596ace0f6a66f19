/** The news under the voices. Its room is kept, so that it moves no control. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useCapabilities, useCapabilitiesProgress } from '../../state/robot';
import { useCurrentVoice, useLanguages, useSetting } from '../../state/settings';

/** `tapped` is a new object for each tap on a voice. */
type Props = { deviceId: string; tapped: { voiceId: string } | undefined };

type History = { voiceId?: string | null; replacedId?: string | null; oldTap?: Props['tapped'] };

const LINE_HEIGHT = 18;
const MAX_FONT_SCALE = 1.5;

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
  const height = lines * LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const [testID, text] = news
    ? ['forced-voice', news]
    : !languages
      ? ['lists-pending', t(progress === null ? 'choices.noList' : 'choices.loading')]
      : incomplete
        ? ['lists-incomplete', t('choices.incomplete')]
        : [undefined, t('conversation.voiceLead')];
  return (
    <View style={{ height, gap: 6 }}>
      <AppText
        kind="hint"
        tone={news ? 'text' : 'quiet'}
        numberOfLines={lines}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-live="polite"
        testID={testID}
      >
        {text}
      </AppText>
      {!languages && progress !== null && (
        <ProgressBar label={text} percent={Math.round(progress * 100)} />
      )}
    </View>
  );
}
