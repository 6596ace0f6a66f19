/** The Wi-Fi step. The caller holds what is typed. It is sent to the robot and never stored. */
import { useState, type ReactElement, type ReactNode } from 'react';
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

function Outcome({ scan, state }: WifiSetup): ReactNode {
  const { t } = useTranslation();
  return state?.phase === 'running' ? (
    <Notice kind="busy" message={t('wifi.joining')} testID="wifi-joining" />
  ) : (
    <TaskNotice
      state={state ?? { phase: 'failed', problem: scan.problem ?? null }}
      errorTestID="wifi-error"
    />
  );
}

export function WifiForm({ setup, draft, onDraft, hidesOutcome, children }: Props): ReactElement {
  const { t } = useTranslation();
  const networks = setup.scan.networks ?? [];
  const joining = setup.state?.phase === 'running';
  // A new object for each tap on Join, so that the field with the error is scrolled to each time.
  const [check, setCheck] = useState<{ problem: DraftProblem | null }>();
  const [revealed, setRevealed] = useState(false);
  const invalid = check?.problem;
  const suggestion = nearMatch(draft.ssid, networks);

  const edit = (change: Partial<WifiDraft>): void => {
    setCheck(undefined);
    setup.clear();
    onDraft({ ...draft, ...change });
  };
  const pick = (ssid: string): void =>
    edit({ ssid, typed: false, open: networks.some(seen => seen.ssid === ssid && !seen.secured) });
  const typeSsid = (ssid: string): void =>
    edit({ ssid, typed: true, open: draft.typed && draft.open });
  const join = (): void => {
    const checked = checkDraft(draft, networks);
    setCheck(checked);
    if (!checked.problem) {
      setup.join(checked.credentials);
    }
  };
  const field = (name: 'ssid' | 'password') => ({
    ...NO_AUTOCORRECT,
    testID: `wifi-${name}`,
    label: t(`wifi.${name}`),
    value: draft[name],
    hint: hasEdgeSpace(draft[name]) ? t('wifi.edgeSpace') : undefined,
    error: invalid?.startsWith(name) ? t(`wifi.${invalid}`) : undefined,
    errorTestID: 'wifi-error',
  });

  return (
    <Card>
      <NetworkList setup={setup} chosen={draft.ssid} onPick={pick} />
      <ScrollIntoView trigger={invalid?.startsWith('ssid') && check}>
        <TextField {...field('ssid')} onChangeText={typeSsid} />
      </ScrollIntoView>
      <ScrollIntoView
        trigger={invalid?.startsWith('password') ? check : !draft.typed && draft.ssid}
      >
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
      <ScrollIntoView
        trigger={invalid ? invalid === 'network_secured' : (setup.state?.problem ?? joining)}
      >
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
