import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isLaterVersion,
  isRunning,
  updateBlockers,
  type FirmwareJob,
} from '../../../protocol/records';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount } from '../../state/account';
import { useErrand, useFirmwareVersion } from '../../state/robot';
import { useCell } from '../../state/useCell';

function Progress({ job }: { job: FirmwareJob }): ReactElement {
  const { t } = useTranslation();
  const { state, progressPct, targetVersion, error } = job;
  const message = t(`firmware.${error === 'stalled' ? error : state}`, {
    percent: progressPct,
    version: targetVersion,
  });
  return (
    <View testID="firmware-progress" style={layout.stack}>
      {isRunning(job) ? (
        <>
          <AppText kind="description" tone="text">
            {message}
          </AppText>
          <ProgressBar label={message} percent={progressPct} />
        </>
      ) : (
        <Notice
          kind={state === 'done' ? 'info' : 'error'}
          icon={state === 'done' ? 'checkmark-circle' : undefined}
          message={message}
        />
      )}
    </View>
  );
}

export function FirmwareCard({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const { firmware, roster, toasts } = useAccount();
  const { update: published, firmwareJob } = useCell(robot.device);
  const version = useFirmwareVersion(robot);
  const blockers = updateBlockers(useCell(robot.link), useCell(robot.status)?.batteryPct);
  const [starting, run] = useErrand<true>(robot, 'firmware');
  // Releases are published from the command line, so the running backend cannot announce them.
  useEffect(() => {
    roster.refresh();
  }, [roster]);

  const update =
    published && version && isLaterVersion(published.version, version) ? published : null;
  const running = !!firmwareJob && isRunning(firmwareJob);
  // A finished job is hidden once a later release is on offer.
  const job =
    running || firmwareJob?.targetVersion === (update?.version ?? version) ? firmwareJob : null;

  return (
    <Card title={t('firmware.title')}>
      <LabeledValue
        label={t('firmware.version')}
        value={version ?? '–'}
        testID="firmware-version"
      />
      {update ? (
        <View>
          <AppText kind="strong">{t('firmware.available', { version: update.version })}</AppText>
          <AppText kind="description" testID="firmware-notes">
            {update.notes}
          </AppText>
        </View>
      ) : (
        !job && <AppText kind="description">{t('firmware.current')}</AppText>
      )}
      {job && <Progress job={job} />}
      {update && !running && blockers.length > 0 && (
        <Notice
          message={blockers.map(blocker => t(`problem.${blocker}`)).join(' ')}
          testID="firmware-blocked"
        />
      )}
      {update && !running && (
        <Button
          label={t(job?.state === 'failed' ? 'common.retry' : 'firmware.update')}
          busy={starting}
          disabled={blockers.length > 0}
          onPress={() => {
            // The toast about the last attempt would seem to be about this one.
            toasts.withdrawNews();
            run(true, () => firmware.start(robot.id));
          }}
          testID="firmware-update"
        />
      )}
    </Card>
  );
}
