/** What a control says when there is no robot to control. */
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '../../state/auth';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';

/** With `onClose` it is a dialog, and without it a card. */
export function RobotPrompt({ onClose }: { onClose?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const need = useIsSignedIn() ? 'addDevice' : 'signIn';
  const texts = {
    title: t('prompt.title'),
    description: t(`prompt.${need}`),
    testID: need === 'signIn' ? 'sign-in-prompt' : 'add-device-prompt',
  };
  const go = (): void => {
    onClose?.();
    navigation.navigate(need === 'signIn' ? 'SignIn' : 'AddDevice');
  };
  const button = <Button label={t(`common.${need}`)} onPress={go} testID="prompt-go" />;
  return onClose ? (
    <Dialog {...texts} onClose={onClose}>
      {button}
    </Dialog>
  ) : (
    <Card {...texts}>{button}</Card>
  );
}

/** Returns the dialog to render, and the handler for any control that is only being browsed. */
export function useRobotPrompt(): [ReactElement | null, () => void] {
  const [open, setOpen] = useState(false);
  return [open ? <RobotPrompt onClose={() => setOpen(false)} /> : null, () => setOpen(true)];
}
