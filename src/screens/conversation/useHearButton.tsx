import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../components/robot/CommandButton';
import { useIsNarrow } from '../../components/useIsNarrow';
import type { VoicePatch } from '../../state/settings';

type Sample = VoicePatch & { talkativeness?: number };

/** Draws buttons that have the robot speak a sample. As a hook, it costs a long list less. */
export function useHearButton(
  deviceId: string,
): (id: string, name: string, sample: Sample) => ReactElement {
  const { t } = useTranslation();
  const face = useIsNarrow(340)
    ? { icon: 'volume-high-outline' }
    : { label: t('conversation.hear') };
  const doneMessage = t('conversation.speaking');
  return (id, name, sample) => (
    <CommandButton
      {...{ deviceId, doneMessage, ...face }}
      action={{ name: 'say', ...sample }}
      accessibilityLabel={t('conversation.hearNamed', { name })}
      testID={`hear-${id}`}
    />
  );
}
