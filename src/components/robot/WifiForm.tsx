/** The Wi-Fi step. The caller holds what is typed. It is sent to the robot and never stored. */
import { useReducer, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { WifiSetup } from '../../state/setup';
import {
  checkDraft,
  hasEdgeSpace,
  nearMatch,
  type DraftProblem,
  type WifiDraft,
} from '../../utils/wifiDraft';
import { TaskNotice } from '../TaskNotice';
import { Button } from '../Button';
import { Card } from '../Card';
import { layout } from '../layout';
import { Notice } from '../Notice';
import { PageButtons } from '../PageFooter';
import { ScrollIntoView } from '../PageScroll';
import { TextField } from '../TextField';
import { ToggleRow } from '../ToggleRow';
import { NetworkList } from './NetworkList';

type Props = {
  setup: WifiSetup;
  draft: WifiDraft;
  onDraft: (draft: WifiDraft) => void;
  /** While the page has a message of its own. */
  hidesOutcome?: boolean;
  /** A button beside Join. */
  children?: ReactNode;
};

const NO_AUTOCORRECT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

const increment = (count: number): number => count + 1;

function Outcome({ scan, joinState }: WifiSetup): ReactNode {
  const { t } = useTranslation();
  if (joinState?.phase === 'running') {
    return <Notice kind="busy" message={t('wifi.joining')} testID="wifi-joining" />;
  }
  const state = joinState ?? { phase: 'failed', problem: scan.problem };
  return <TaskNotice state={state} errorTestID="wifi-error" />;
}

export function WifiForm({ setup, draft, onDraft, hidesOutcome, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { scan, joinState } = setup;
  const networks = scan.networks ?? [];
  const joining = joinState?.phase === 'running';
  const [invalid, setInvalid] = useState<DraftProblem | null>(null);
  const [revealed, setRevealed] = useState(false);
  // Raising one of these counters scrolls its field into view.
  const [ssidPrompts, promptForSsid] = useReducer(increment, 0);
  const [passwordPrompts, promptForPassword] = useReducer(increment, 0);
  const suggestion = nearMatch(draft.ssid, networks);
  const invalidText = invalid ? t(`wifi.${invalid}`) : undefined;

  const edit = (change: Partial<WifiDraft>): void => {
    setInvalid(null);
    setup.clearOutcome();
    onDraft({ ...draft, ...change });
  };
  const pick = (ssid: string): void => {
    edit({ ssid, typed: false, open: networks.some(seen => seen.ssid === ssid && !seen.secured) });
    promptForPassword();
  };
  const typeSsid = (ssid: string): void =>
    edit({ ssid, typed: true, open: draft.typed && draft.open });
  const join = (): void => {
    const checked = checkDraft(draft, networks);
    setInvalid(checked.problem);
    if (!checked.problem) {
      setup.join(checked.credentials);
    } else if (checked.problem.startsWith('ssid')) {
      promptForSsid();
    } else {
      promptForPassword();
    }
  };
  const field = (name: 'ssid' | 'password') => ({
    ...NO_AUTOCORRECT,
    testID: `wifi-${name}`,
    label: t(`wifi.${name}`),
    value: draft[name],
    hint: hasEdgeSpace(draft[name]) ? t('wifi.edgeSpace') : undefined,
    error: invalid?.startsWith(name) ? invalidText : undefined,
    errorTestID: 'wifi-error',
  });

  return (
    <Card>
      <NetworkList setup={setup} chosen={draft.ssid} onPick={pick} />
      <ScrollIntoView trigger={ssidPrompts}>
        <TextField {...field('ssid')} onChangeText={typeSsid} />
      </ScrollIntoView>
      <ScrollIntoView trigger={passwordPrompts}>
        {!draft.open && (
          <TextField
            {...field('password')}
            onChangeText={password => edit({ password })}
            secureTextEntry={!revealed}
            // These stop iOS curling quotes, and Android's keyboard learning a password on show.
            keyboardType={
              Platform.OS === 'android' && revealed ? 'visible-password' : 'ascii-capable'
            }
            returnKeyType="join"
            onSubmitEditing={join}
            trailing={
              <Button
                kind="plain"
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                accessibilityLabel={t(revealed ? 'wifi.hide' : 'wifi.show')}
                onPress={() => setRevealed(!revealed)}
                testID="wifi-reveal"
              />
            }
          />
        )}
      </ScrollIntoView>
      {draft.typed && (
        <ToggleRow
          label={t('wifi.open')}
          value={draft.open}
          onChange={open => edit({ open })}
          testID="wifi-open"
        />
      )}
      {/* Messages come last, so that they move no field. */}
      <ScrollIntoView trigger={joinState?.problem ?? joining}>
        {invalid === 'network_secured' && (
          <Notice kind="error" message={t('wifi.network_secured')} testID="wifi-error" />
        )}
        {!invalid && !hidesOutcome && <Outcome {...setup} />}
        {suggestion && (
          <Button
            kind="secondary"
            label={t('wifi.nearMatch', { ssid: suggestion.ssid })}
            onPress={() => pick(suggestion.ssid)}
            testID="wifi-near-match"
          />
        )}
      </ScrollIntoView>
      <PageButtons>
        <View style={layout.row}>
          {children}
          <View style={layout.fill}>
            <Button label={t('wifi.join')} disabled={joining} onPress={join} testID="wifi-join" />
          </View>
        </View>
      </PageButtons>
    </Card>
  );
}
