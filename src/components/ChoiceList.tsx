/** A setting's choices, however many. A long list shows the current one, and opens in a sheet. */
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { ChoiceSheet, type SheetProps } from './ChoiceSheet';
import { layout } from './layout';
import { RadioGroup, ROW_HEIGHT, type Choice } from './RadioGroup';
import { useIsNarrow } from './useIsNarrow';

type Props = Omit<SheetProps, 'choices'> & {
  /** Null until the robot's list has arrived. */
  choices: Choice[] | null;
  /** Null is a value that the app does not understand. */
  value: string | null | undefined;
  /** Names a current value that is not among the choices. */
  valueLabel?: string;
  /** The robot offers more than these choices. */
  incomplete?: boolean;
  /** Every choice shows on the card, with no sheet. */
  inline?: boolean;
};

export function ChoiceList({
  choices,
  valueLabel,
  incomplete,
  inline,
  getSearchable,
  placeholder,
  onChange,
  ...list
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, label, value, disabled } = list;
  const [open, setOpen] = useState(false);
  // One line each keeps the card's height, but large text needs the room.
  const lines = useIsNarrow() ? undefined : 1;
  const choose = useCallback(
    (chosen: string) => {
      onChange(chosen);
      setOpen(false);
    },
    [onChange],
  );

  const offered = choices?.find(choice => choice.value === value);
  const hint = choices && !incomplete ? t('choices.notOffered') : undefined;
  const missing = value && !offered ? [{ value, label: valueLabel ?? value, hint }] : [];
  const unknown = value === null && (
    <AppText kind="description" tone="text" testID={`unknown-${id}`}>
      {t('choices.unknown')}
    </AppText>
  );
  if (inline) {
    const all = [...missing, ...(choices ?? [])];
    return (
      <View>
        {unknown}
        <RadioGroup
          {...list}
          choices={all}
          lines={lines}
          onChange={chosen => chosen !== missing[0]?.value && onChange(chosen)}
        />
      </View>
    );
  }

  const cannotOpen = disabled || !choices;
  return (
    <View style={[layout.row, { minHeight: ROW_HEIGHT }]}>
      <View style={layout.fill}>
        {unknown}
        {/* The sheet has its own row for the current choice. */}
        {!(open && choices) && (
          <RadioGroup
            {...list}
            choices={offered ? [offered] : missing}
            lines={lines}
            hideRing
            onChange={() => setOpen(!cannotOpen)}
          />
        )}
      </View>
      <Button
        kind="secondary"
        icon="chevron-down"
        accessibilityLabel={t('choices.change', { setting: label })}
        disabled={cannotOpen}
        onPress={() => setOpen(true)}
        testID={`${id}-more`}
      />
      {open && choices && (
        <ChoiceSheet
          {...list}
          {...{ choices, getSearchable, placeholder }}
          note={incomplete ? t('choices.incomplete') : undefined}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
