/** Names a robot, at the end of setup and under Device. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameProblem } from '../../../protocol/input';
import type { Device } from '../../../protocol/records';
import { useAccount } from '../../state/account';
import { codeOf } from '../../utils/problem';
import { Button } from '../Button';
import { ScrollIntoView } from '../PageScroll';
import { TextField } from '../TextField';

type Props = { device: Device; saveLabel: string; prominent?: boolean; onSaved?: () => void };

export function NameForm({ device, saveLabel, prominent, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const { roster } = useAccount();
  /** Null while the field follows the stored name. */
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [phase, setPhase] = useState<'editing' | 'saving' | 'saved'>('editing');
  const name = typed ?? device.name;

  const save = async (): Promise<void> => {
    const problem = nameProblem(name);
    setError(problem ? t(`name.${problem}`) : undefined);
    if (problem) {
      return;
    }
    setPhase('saving');
    try {
      await roster.edit(device.id, { name });
      setPhase('saved');
      setTyped(current => (current === name ? null : current));
      onSaved?.();
    } catch (failure) {
      setPhase('editing');
      setError(t(`problem.${codeOf(failure)}`));
    }
  };

  return (
    <ScrollIntoView trigger={error}>
      <TextField
        testID="device-name"
        label={t('name.label')}
        hint={phase === 'saved' ? t('save.saved') : t('name.hint')}
        error={error}
        errorTestID="device-name-error"
        value={name}
        onChangeText={text => {
          setTyped(text);
          setError(undefined);
          setPhase('editing');
        }}
        onSubmitEditing={save}
        selectTextOnFocus={prominent}
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        kind={prominent ? 'primary' : 'secondary'}
        label={saveLabel}
        busy={phase === 'saving'}
        onPress={save}
        testID="device-name-save"
      />
    </ScrollIntoView>
  );
}
