import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { contactProblem, supportProblem } from '../../../protocol/input';
import { ActionNotice } from '../../components/ActionNotice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/PageScroll';
import { TextField } from '../../components/TextField';
import { appVersion, phoneModel } from '../../platform/phoneInfo';
import { useSupportRequest } from '../../state/actions';

export function SupportCard(): ReactElement {
  const { t } = useTranslation();
  const { state, run, clear, sentCount } = useSupportRequest();
  const [message, setMessage] = useState('');
  const [contact, setContact] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const sending = state?.phase === 'running';
  const messageProblem = supportProblem(message);
  const contactIsTooLong = contactProblem(contact) !== null;

  useEffect(() => setMessage(''), [sentCount]);

  const send = (): void => {
    setSubmitted(!!messageProblem);
    if (!messageProblem && !contactIsTooLong) {
      const phone = { appVersion: appVersion(), phoneModel: phoneModel() };
      run({ message, contact: contact.trim() || undefined, ...phone });
    }
  };

  return (
    <Card
      title={t('support.title')}
      description={t('support.lead', { version: appVersion(), model: phoneModel() })}
    >
      <ScrollIntoView trigger={submitted}>
        <TextField
          multiline
          testID="support-message"
          label={t('support.label')}
          error={submitted && messageProblem ? t(`support.${messageProblem}`) : undefined}
          errorTestID="support-error"
          // What is typed now would be cleared when the request is confirmed.
          readOnly={sending || state?.phase === 'unknown'}
          value={message}
          onChangeText={text => {
            setMessage(text);
            setSubmitted(false);
            clear();
          }}
        />
      </ScrollIntoView>
      <TextField
        testID="support-contact"
        label={t('support.contact')}
        hint={t('support.contactHint')}
        error={contactIsTooLong ? t('support.contactTooLong') : undefined}
        errorTestID="support-contact-error"
        readOnly={sending}
        value={contact}
        onChangeText={setContact}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ScrollIntoView trigger={!sending && state?.phase}>
        <Button
          kind="secondary"
          label={t('support.send')}
          busy={sending}
          disabled={sending}
          onPress={send}
          testID="support-send"
        />
        <ActionNotice state={state} errorTestID="support-error" />
        {state?.phase === 'done' && (
          <Notice icon="checkmark-circle" message={t('support.sent')} testID="support-sent" />
        )}
      </ScrollIntoView>
    </Card>
  );
}
