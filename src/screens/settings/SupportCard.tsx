import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { contactProblem, supportProblem } from '../../../protocol/input';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/PageScroll';
import { isUnderWay, TaskNotice } from '../../components/TaskNotice';
import { TextField } from '../../components/TextField';
import { appVersion, phoneModel } from '../../platform/phoneInfo';
import { useSupportRequest } from '../../state/tasks';
import { errorLog } from '../../utils/errorLog';

type Route = RouteProp<{ Settings?: { supportSerial: string } }>;

export function SupportCard(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<Route>();
  const { state, send, clear } = useSupportRequest();
  const [message, setMessage] = useState('');
  const [contact, setContact] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [focused, setFocused] = useState(false);
  const [reveals, revealMessage] = useReducer((count: number) => count + 1, 0);
  // Until the backend answers, the fields hold exactly what was sent.
  const sending = isUnderWay(state);
  const messageProblem = supportProblem(message);
  const contactIsTooLong = contactProblem(contact) !== null;

  useEffect(() => {
    const serial = params?.supportSerial;
    if (serial) {
      const line = t('support.serial', { serial });
      setMessage(draft => (draft.includes(serial) ? draft : `${line}\n${draft}`));
    }
  }, [params, t]);

  // iOS lifts only one-line fields clear of the keyboard by itself.
  useEffect(() => {
    const listener = focused ? Keyboard.addListener('keyboardDidShow', revealMessage) : undefined;
    return () => listener?.remove();
  }, [focused]);

  const edit = (setField: (text: string) => void) => (text: string) => {
    setField(text);
    setSubmitted(false);
    clear();
  };

  const submit = async (): Promise<void> => {
    clear();
    setSubmitted(!!messageProblem);
    const phone = { appVersion: appVersion(), phoneModel: phoneModel(), errors: errorLog.value };
    const body = { message, contact: contact.trim() || undefined, ...phone };
    if (messageProblem) {
      revealMessage();
    } else if (!contactIsTooLong && (await send(body))) {
      setMessage(draft => draft.replace(message, ''));
    }
  };

  return (
    <ScrollIntoView trigger={params}>
      <Card
        title={t('support.title')}
        description={t('support.lead', { version: appVersion(), model: phoneModel() })}
      >
        <ScrollIntoView trigger={reveals}>
          <TextField
            multiline
            testID="support-message"
            label={t('support.label')}
            error={submitted && messageProblem ? t(`support.${messageProblem}`) : undefined}
            errorTestID="support-error"
            readOnly={sending}
            value={message}
            onChangeText={edit(setMessage)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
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
          onChangeText={edit(setContact)}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ScrollIntoView trigger={state?.phase !== 'running' && state?.phase}>
          <Button
            kind="secondary"
            label={t('support.send')}
            busy={state?.phase === 'running'}
            disabled={sending}
            onPress={submit}
            testID="support-send"
          />
          <TaskNotice state={state} errorTestID="support-error" />
          {state?.phase === 'done' && (
            <Notice icon="checkmark-circle" message={t('support.sent')} testID="support-sent" />
          )}
        </ScrollIntoView>
      </Card>
    </ScrollIntoView>
  );
}
