import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../components/robot/CommandButton';
import { useIsNarrow } from '../../components/useIsNarrow';

type Props = {
  deviceId: string;
  sample: { voiceId: string; language: string; talkativeness?: number };
  accessibilityLabel: string;
  testID: string;
};

/** Has the robot speak a sample, which changes no setting. A tick shows that the robot took it. */
export function HearButton({ sample, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CommandButton
      {...button}
      {...(useIsNarrow(340) ? { icon: 'volume-high-outline' } : { label: t('conversation.hear') })}
      action={{ name: 'say', ...sample }}
      doneMessage={t('conversation.speaking')}
    />
  );
}
