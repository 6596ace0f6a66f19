import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDistinctName } from '../../state/distinctName';

type Props = { deviceId: string; onClose: () => void };

export function SetUpAgainDialog({ deviceId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      id="set-up-again"
      title={t('again.ask', { name: useDistinctName(deviceId) })}
      description={t('again.warning')}
      confirmLabel={t('again.title')}
      state={undefined}
      onConfirm={() => {
        onClose();
        navigation.navigate('AddDevice', { againDeviceId: deviceId, resetConfirmed: true });
      }}
      onClose={onClose}
    />
  );
}
