import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ChoiceList } from '../../components/ChoiceList';
import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/PageScroll';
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
  word: string | null | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const status = useCell(robot.status);
  const [testId, setTestId] = useState<string>();
  const canHear = !!status && !status.micMuted && status.link !== 'offline';
  const outcome = canHear && status.wakeTest?.id === testId ? status.wakeTest?.outcome : undefined;
  return (
    <ScrollIntoView trigger={outcome === 'listening' && testId}>
      <ActionButton
        robot={robot}
        action={{ name: 'wake_test' }}
        label={t('conversation.test')}
        disabled={!canHear}
        onDone={setTestId}
        testID="wake-test"
      />
      {status?.micMuted && (
        <AppText kind="hint" testID="wake-test-blocked">
          {t('conversation.testMuted')}
        </AppText>
      )}
      {outcome && (
        <Notice
          kind={outcome === 'listening' ? 'busy' : 'info'}
          message={t(`conversation.${outcome}`, { word: word ?? t('setting.wakeWord') })}
          testID="wake-test-result"
        />
      )}
    </ScrollIntoView>
  );
}

export function WakeWordCard({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const { value, disabled } = useSetting(robot, 'wakeWord');
  // Until the robot's list arrives, the current word must not be marked as no longer offered.
  const words = useCell(robot.capabilities)?.wakeWords ?? (value ? [value] : []);
  return (
    <SettingCard
      robot={robot}
      setting="wakeWord"
      id="wake-word"
      description={t('conversation.wakeLead')}
    >
      <ChoiceList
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
