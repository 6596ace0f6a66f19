/** A setting's choices, however many. A long list shows only the current one until it is opened. */
import { useContext, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { CardRefContext } from './Card';
import { layout } from './layout';
import { useScrollIntoView } from './PageScroll';
import { RadioGroup, RadioRow, type Choice, type RadioGroupProps } from './RadioGroup';
import { TextField } from './TextField';

export const MAX_SHORT_LIST = 6;
const ROWS_IN_FIRST_FRAME = 12;

type Props = Omit<RadioGroupProps, 'value' | 'choices'> & {
  /** Null until the robot's list has arrived. */
  choices: Choice[] | null;
  /** Null is a value that the app does not understand. */
  value: string | null | undefined;
  /** Names a current value that is not among the choices. */
  valueLabel?: string;
};

/** Lower case and without accents, so that "espanol" finds "Español". */
const searchable = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function SearchableRows({
  choices,
  ...row
}: Omit<RadioGroupProps, 'label' | 'value'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // One screenful is drawn at once, and the rest without holding up taps or typing.
  const deferredQuery = useDeferredValue<string | null>(query, null);
  const wanted = searchable(query.trim());
  const matches = choices.filter(({ value, label, hint = '' }) =>
    searchable(`${label} ${hint} ${value}`).includes(wanted),
  );
  const shown = deferredQuery === query ? matches : matches.slice(0, ROWS_IN_FIRST_FRAME);
  return (
    <>
      <TextField
        label={t('choices.search')}
        hint={matches.length === 0 ? t('choices.noMatch') : undefined}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        testID={`${row.id}-search`}
      />
      <View>
        {shown.map(choice => (
          <RadioRow key={choice.value} {...row} choice={choice} checked={false} />
        ))}
      </View>
    </>
  );
}

function LongList({ label, choices, value, ...row }: RadioGroupProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [choiceCount, setChoiceCount] = useState(0);
  const current = choices.find(choice => choice.value === value);
  // A choice far down closes the list, which would leave the card and its save state out of view.
  useScrollIntoView(useContext(CardRefContext), choiceCount);
  const choose = (chosen: string): void => {
    row.onChange(chosen);
    setOpen(false);
    setChoiceCount(choiceCount + 1);
  };
  return (
    <View role="radiogroup" aria-label={label} style={layout.stack}>
      {current && <RadioRow {...row} choice={current} checked />}
      <Button
        kind="secondary"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={open ? t('choices.showFewer') : t('choices.showAll', { n: choices.length })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        testID={`${row.id}-more`}
      />
      {open && (
        <SearchableRows
          {...row}
          choices={choices.filter(choice => choice !== current)}
          onChange={choose}
        />
      )}
    </View>
  );
}

export function ChoiceList({ valueLabel, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, value } = props;
  const offered = props.choices ?? [];
  const hint = t(props.choices ? 'choices.notOffered' : 'choices.noList');
  const isOffered = (wanted: string): boolean => offered.some(choice => choice.value === wanted);
  const choices: Choice[] =
    value && !isOffered(value)
      ? [{ value, label: valueLabel ?? value, hint }, ...offered]
      : offered;
  const onChange = (chosen: string): void => {
    if (isOffered(chosen)) {
      props.onChange(chosen);
    }
  };
  const list = { ...props, choices, onChange, value: value ?? undefined };
  return (
    <>
      {value === null && (
        <AppText kind="description" tone="text" testID={`unknown-${id}`}>
          {t('choices.unknown')}
        </AppText>
      )}
      {offered.length > MAX_SHORT_LIST ? <LongList {...list} /> : <RadioGroup {...list} />}
    </>
  );
}
