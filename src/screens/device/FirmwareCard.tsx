import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRunning, updateBlockers, type FirmwareJob } from '../../../protocol/records';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/PageScroll';
import { ProgressBar } from '../../components/ProgressBar';
import { TaskNotice } from '../../components/TaskNotice';
import { useBackendStatus } from '../../state/devices';
import { useFirmware } from '../../state/firmware';
import { useDevice, useLink, useLiveStatus } from '../../state/robot';
import { useStartUpdate } from '../../state/tasks';

const FAILURES = ['stalled', 'withdrawn', 'version_unknown'] as const;

/** A robot that is told to stop may install all the same, so a withdrawal is not yet a failure. */
function textKeyOf(job: FirmwareJob) {
  if (isRunning(job) && job.error === 'withdrawn') {
    return 'stopping';
  }
  const failure = FAILURES.find(known => job.state === 'failed' && known === job.error);
  return failure ?? job.state ?? 'unknownState';
}

function Progress({ job, onWifi }: { job: FirmwareJob; onWifi: boolean }): ReactElement {
  const { t } = useTranslation();
  const { state, progressPct, targetVersion } = job;
  const message = t(`firmware.${textKeyOf(job)}`, {
    percent: progressPct ?? '–',
    version: targetVersion ?? t('common.unknown'),
  });
  return (
    <View testID="firmware-progress" style={layout.stack}>
      {isRunning(job) ? (
        <>
          <AppText kind="description" tone="text">
            {message}
          </AppText>
          <ProgressBar label={message} percent={progressPct ?? 0} />
          {!onWifi && <AppText kind="hint">{t('firmware.lastHeard')}</AppText>}
        </>
      ) : (
        <Notice
          kind={state === 'failed' ? 'error' : 'info'}
          icon={state === 'done' ? 'checkmark-circle' : undefined}
          message={message}
        />
      )}
    </View>
  );
}

export function FirmwareCard({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const recorded = useDevice(deviceId).firmwareVersion;
  const { version, update, job: firmwareJob } = useFirmware(deviceId);
  const link = useLink(deviceId);
  const [blocker] = updateBlockers(link, useLiveStatus(deviceId)?.batteryPct);
  const { state, run } = useStartUpdate(deviceId);
  const [startedHere, setStartedHere] = useState(false);
  const backendIsUp = useBackendStatus() === 'up';
  // "No update" is true only if the backend has just said so, about this version.
  const hasChecked = backendIsUp && !!version && recorded === version;

  const running = !!firmwareJob && isRunning(firmwareJob);
  // A finished job is hidden once another release is on offer.
  const isCurrentJob =
    firmwareJob?.targetVersion === (update?.version ?? version) ||
    (!update && firmwareJob?.error === 'withdrawn');
  const job = running || isCurrentJob ? firmwareJob : null;

  return (
    <Card title={t('firmware.title')}>
      <LabeledValue
        label={t('firmware.version')}
        value={version ?? t('common.unknown')}
        testID="firmware-version"
      />
      {update && (
        <View>
          <AppText kind="strong">{t('firmware.available', { version: update.version })}</AppText>
          <AppText kind="description" testID="firmware-notes">
            {update.notes}
          </AppText>
        </View>
      )}
      {!update && !job && (
        <AppText kind="description" testID="firmware-current">
          {t(hasChecked ? 'firmware.current' : 'firmware.unchecked')}
        </AppText>
      )}
      {update && !running && (
        <Button
          label={t(job?.state === 'failed' ? 'common.retry' : 'firmware.update')}
          busy={state?.phase === 'running'}
          disabled={!!blocker}
          onPress={() => {
            setStartedHere(true);
            run();
          }}
          testID="firmware-update"
        />
      )}
      {/* These come and go with the robot's reports, so they are below the button. */}
      {!running && <TaskNotice state={state} errorTestID="firmware-error" />}
      {job && (
        <ScrollIntoView trigger={startedHere && `${job.id}/${running}`}>
          <Progress job={job} onWifi={link === 'wifi'} />
        </ScrollIntoView>
      )}
      {update && !running && blocker && (
        <Notice message={t(`problem.${blocker}`)} testID="firmware-blocked" />
      )}
    </Card>
  );
}
