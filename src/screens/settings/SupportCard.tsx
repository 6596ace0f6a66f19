import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { supportProblem } from '../../../protocol/input';
import type { Account } from '../../account/Account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/PageScroll';
import { TextField } from '../../components/TextField';
import { appVersion, phoneModel } from '../../platform/phoneInfo';
import { codeOf } from '../../utils/problem';

export function SupportCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const [message, setMessage] = useState('');
  const [{ phase, error }, setProgress] = useState<{ phase?: 'sending' | 'sent'; error?: string }>(
    {},
  );
  const sending = phase === 'sending';

  const send = async (): Promise<void> => {
    const problem = supportProblem(message);
    if (problem) {
      setProgress({ error: t(`support.${problem}`) });
      return;
    }
    setProgress({ phase: 'sending' });
    try {
      await account.askForSupport(message);
      setMessage('');
      setProgress({ phase: 'sent' });
    } catch (failure) {
      setProgress({ error: t(`problem.${codeOf(failure)}`) });
    }
  };

  return (
    <Card
      title={t('support.title')}
      description={t('support.lead', { version: appVersion(), model: phoneModel() })}
    >
      <ScrollIntoView trigger={error ?? phase === 'sent'}>
        <TextField
          multiline
          testID="support-message"
          label={t('support.label')}
          error={error}
          errorTestID="support-error"
          readOnly={sending}
          value={message}
          onChangeText={text => {
            setMessage(text);
            setProgress({});
          }}
        />
        {phase === 'sent' && (
          <Notice icon="checkmark-circle" message={t('support.sent')} testID="support-sent" />
        )}
        <Button
          kind="secondary"
          label={t('support.send')}
          busy={sending}
          disabled={sending}
          onPress={send}
          testID="support-send"
        />
      </ScrollIntoView>
    </Card>
  );
}
