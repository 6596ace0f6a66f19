/** A setting's choices, however many. A long list shows the current one, and opens in a sheet. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { ChoiceSheet, type SheetProps } from './ChoiceSheet';
import { layout } from './layout';
import { RadioGroup, useRowHeight, type Choice } from './RadioGroup';

/** A null `value` is one that the app does not understand. */
type Props = Omit<SheetProps, 'choices'> & {
  /** Undefined until the robot's list has arrived. */
  choices: Choice[] | undefined;
  /** Names a current value that is not among the choices. */
  valueLabel?: string;
  /** The choices show on the card, with no sheet. */
  inline?: boolean;
  /** Keeps room for this many rows, each of `lines` lines, so that what follows stays put. */
  minRows?: number;
};

export function ChoiceList({
  choices,
  valueLabel,
  inline,
  lines,
  minRows = 1,
  onChange,
  ...list
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, label, value } = list;
  const [asked, setAsked] = useState(false);
  const canOpen = !inline && !list.disabled && !!choices;
  const isOpen = asked && !!choices;
  // A list that is being replaced closes, and must not open again by itself.
  if (asked && !choices) {
    setAsked(false);
  }

  const listed = choices?.filter(choice => !choice.searchOnly) ?? [];
  const current = listed.find(choice => choice.value === value);
  const hint = choices && !list.incomplete ? t('choices.notOffered') : undefined;
  const missing = value && !current ? [{ value, label: valueLabel ?? value, hint }] : [];
  const choose = (chosen: string): void => {
    setAsked(false);
    if (choices?.some(choice => choice.value === chosen)) {
      onChange(chosen);
    }
  };
  return (
    <View style={layout.row}>
      <View style={[layout.fill, { minHeight: minRows * useRowHeight(lines) }]}>
        {value === null && (
          <AppText kind="description" tone="text" testID={`unknown-${id}`}>
            {t('choices.unknown')}
          </AppText>
        )}
        <RadioGroup
          {...list}
          // The open sheet has its own row for the current choice.
          choices={isOpen ? [] : [...missing, ...listed.filter(one => inline || one === current)]}
          lines={lines}
          hideRing={!inline}
          onChange={inline ? choose : () => setAsked(canOpen)}
        />
      </View>
      {!inline && (
        <Button
          kind="secondary"
          icon="chevron-down"
          accessibilityLabel={t('choices.change', { setting: label })}
          disabled={!canOpen}
          onPress={() => setAsked(true)}
          testID={`${id}-more`}
        />
      )}
      {isOpen && (
        <ChoiceSheet
          {...list}
          choices={choices}
          onChange={choose}
          onClose={() => setAsked(false)}
        />
      )}
    </View>
  );
}
