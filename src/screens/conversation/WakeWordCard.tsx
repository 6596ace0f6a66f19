import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RadioGroup } from '../../components/RadioGroup';
import { ActionButton } from '../../components/robot/ActionButton';
import { SettingCard } from '../../components/robot/SettingCards';
import type { RobotSession } from '../../robot/RobotSession';
import { useSetting } from '../../state/robot';
import { useCell } from '../../state/useCell';

function WakeWordTest({
  robot,
  word,
}: {
  robot: RobotSession;
  word: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const status = useCell(robot.status);
  const [testId, setTestId] = useState<string>();
  const canHear = !!status && !status.micMuted && status.link !== 'offline';
  const outcome = canHear && status.wakeTest?.id === testId ? status.wakeTest?.outcome : undefined;
  return (
    <>
      <ActionButton
        robot={robot}
        action={{ name: 'wake_test' }}
        label={t('conversation.test')}
        disabled={!canHear}
        onDone={setTestId}
        testID="wake-test"
      />
      {outcome && (
        <Notice
          kind={outcome === 'listening' ? 'busy' : 'info'}
          message={t(`conversation.${outcome}`, { word })}
          testID="wake-test-result"
        />
      )}
    </>
  );
}

export function WakeWordCard({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const words = useCell(robot.capabilities)?.wakeWords ?? [];
  const { value, disabled } = useSetting(robot, 'wakeWord');
  return (
    <SettingCard
      robot={robot}
      setting="wakeWord"
      id="wake-word"
      description={t('conversation.wakeLead')}
    >
      <RadioGroup
        id="wake-word"
        label={t('setting.wakeWord')}
        choices={words.map(word => ({ value: word, label: word }))}
        value={value}
        disabled={disabled}
        onChange={wakeWord => robot.settings.change({ wakeWord })}
      />
      <WakeWordTest robot={robot} word={value} />
    </SettingCard>
  );
}
