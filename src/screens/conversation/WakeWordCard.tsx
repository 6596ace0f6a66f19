import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../components/ChoiceList';
import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/PageScroll';
import { CommandButton } from '../../components/robot/CommandButton';
import { SettingCard } from '../../components/robot/SettingCards';
import { useCapabilities, useLiveStatus, useWakeTestResult } from '../../state/robot';
import { useChangeSetting, useEndWakeTest, useSetting } from '../../state/settings';

const MAX_ROWS_ON_CARD = 6;

function WakeWordTest({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const { value: word, state } = useSetting(deviceId, 'wakeWord');
  const muted = !!useLiveStatus(deviceId)?.micMuted;
  const result = useWakeTestResult(deviceId);
  const endTest = useEndWakeTest(deviceId);
  // A result from an earlier visit would pass for a new one.
  useEffect(() => {
    endTest();
    return endTest;
  }, [endTest]);
  return (
    <ScrollIntoView trigger={result === 'listening'}>
      <CommandButton
        deviceId={deviceId}
        action={{ name: 'wake_test' }}
        label={t('conversation.test')}
        // Until the change is confirmed, the robot may still listen for the old word.
        disabled={muted || state === 'saving'}
        testID="wake-test"
      />
      {result && (
        <Notice
          kind={result === 'listening' ? 'busy' : 'info'}
          icon={result === 'heard' ? 'checkmark-circle' : undefined}
          message={t(`wakeTest.${result}`, { word: word ?? t('setting.wakeWord') })}
          testID="wake-test-result"
        />
      )}
    </ScrollIntoView>
  );
}

export function WakeWordCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const { value, disabled } = useSetting(deviceId, 'wakeWord');
  const change = useChangeSetting(deviceId);
  const words = useCapabilities(deviceId)?.wakeWords;
  return (
    <SettingCard
      deviceId={deviceId}
      setting="wakeWord"
      id="wake-word"
      description={t('conversation.wakeLead')}
    >
      <ChoiceList
        id="wake-word"
        label={t('setting.wakeWord')}
        choices={words?.map(word => ({ value: word, label: word }))}
        inline={!words || words.length <= MAX_ROWS_ON_CARD}
        value={value}
        disabled={disabled}
        onChange={wakeWord => change({ wakeWord })}
      />
      <WakeWordTest deviceId={deviceId} />
    </SettingCard>
  );
}
