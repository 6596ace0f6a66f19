/** Names a robot, at the end of setup and under Device. */
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameProblem, type NameProblem } from '../../../protocol/input';
import { useRename } from '../../state/actions';
import { useDevice } from '../../state/robot';
import { actionMessage } from '../ActionNotice';
import { Button } from '../Button';
import { ScrollIntoView } from '../PageScroll';
import { TextField } from '../TextField';

type Props = { deviceId: string; saveLabel: string; prominent?: boolean; onSaved?: () => void };

export function NameForm({ deviceId, saveLabel, prominent, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const stored = useDevice(deviceId).name;
  const { state, run, clear } = useRename(deviceId);
  /** Null while the field follows the stored name. */
  const [typed, setTyped] = useState<string | null>(null);
  const [invalid, setInvalid] = useState<NameProblem | null>(null);
  const name = typed ?? stored;
  const error = invalid ? t(`name.${invalid}`) : actionMessage(state, t);
  const saved = state?.phase === 'done' && name.trim() === stored;

  const handleSaved = useEffectEvent(() => {
    setTyped(null);
    onSaved?.();
  });
  useEffect(() => {
    if (saved) {
      handleSaved();
    }
  }, [saved]);

  const save = (): void => {
    const problem = nameProblem(name);
    setInvalid(problem);
    if (!problem) {
      run(name);
    }
  };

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
        selectTextOnFocus={prominent}
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        kind={prominent ? 'primary' : 'secondary'}
        label={saveLabel}
        busy={state?.phase === 'running'}
        onPress={save}
        testID="device-name-save"
      />
    </ScrollIntoView>
  );
}
