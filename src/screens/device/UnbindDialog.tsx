import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useUnbind } from '../../state/tasks';
import { useDistinctName } from '../../state/distinctName';

type Props = { deviceId: string; onClose: () => void };

export function UnbindDialog({ deviceId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { state, run } = useUnbind(deviceId);
  return (
    <ConfirmDialog
      id="unbind"
      title={t('device.unbindAsk', { name: useDistinctName(deviceId) })}
      description={t('device.unbindWarning')}
      confirmLabel={t('device.unbind')}
      state={state}
      onConfirm={run}
      onClose={onClose}
    />
  );
}
