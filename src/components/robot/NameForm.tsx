/** Names a robot, at the end of setup and under Device. */
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameProblem, type NameProblem } from '../../../protocol/input';
import { useRename } from '../../state/tasks';
import { useDevice } from '../../state/robot';
import { taskMessage } from '../TaskNotice';
import { Button } from '../Button';
import { PageButtons } from '../PageFooter';
import { ScrollIntoView } from '../PageScroll';
import { TextField } from '../TextField';

/** With `onFinished` it ends setup, and its button is the page's main one. */
type Props = { deviceId: string; onFinished?: () => void };

export function NameForm({ deviceId, onFinished }: Props): ReactElement {
  const { t } = useTranslation();
  const stored = useDevice(deviceId).name;
  const { state, run, clear } = useRename(deviceId);
  /** Null while the field follows the stored name. */
  const [typed, setTyped] = useState<string | null>(null);
  const [invalid, setInvalid] = useState<NameProblem | null>(null);
  const name = typed ?? stored;
  const error = invalid ? t(`name.${invalid}`) : taskMessage(state, t);
  const saved = state?.phase === 'done' && name.trim() === stored;

  const handleSaved = useEffectEvent(() => {
    setTyped(null);
    onFinished?.();
  });
  useEffect(() => {
    if (saved) {
      handleSaved();
    }
  }, [saved]);

  const save = (): void => {
    const problem = nameProblem(name);
    setInvalid(problem);
    if (onFinished && name === stored) {
      onFinished();
    } else if (!problem) {
      run(name);
    }
  };
  const button = { busy: state?.phase === 'running', onPress: save, testID: 'device-name-save' };

  return (
    <ScrollIntoView trigger={error}>
      <TextField
        testID="device-name"
        label={t('name.label')}
        hint={saved ? t('save.saved') : t('name.hint')}
        error={error}
        errorTestID="device-name-error"
        value={name}
        onChangeText={text => {
          setTyped(text);
          setInvalid(null);
          clear();
        }}
        onSubmitEditing={save}
        selectTextOnFocus={!!onFinished}
        autoCorrect={false}
        returnKeyType="done"
        trailing={!onFinished && <Button {...button} kind="plain" label={t('common.save')} />}
      />
      {onFinished && (
        <PageButtons>
          <Button {...button} label={t('add.finish')} />
        </PageButtons>
      )}
    </ScrollIntoView>
  );
}
