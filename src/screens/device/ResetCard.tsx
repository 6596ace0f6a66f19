/** The two ways to reset a robot: keeping it on the account, or not. Each asks first. */
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDistinctName } from '../../state/distinctName';
import { useUnbind } from '../../state/tasks';

type Props = { deviceId: string };

function UnbindDialog({ deviceId, onClose }: Props & { onClose: () => void }): ReactElement {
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

export function ResetCard({ deviceId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useDistinctName(deviceId);
  const [question, setQuestion] = useState<'again' | 'unbind' | null>(null);
  const close = (): void => setQuestion(null);
  return (
    <Card>
      <AppText kind="description">{t('again.lead')}</AppText>
      <Button
        kind="secondary"
        label={t('again.title')}
        onPress={() => setQuestion('again')}
        testID="device-set-up-again"
      />
      <Button
        kind="danger"
        label={t('device.unbind')}
        onPress={() => setQuestion('unbind')}
        testID="unbind"
      />
      {question === 'unbind' && <UnbindDialog deviceId={deviceId} onClose={close} />}
      {question === 'again' && (
        <ConfirmDialog
          id="set-up-again"
          title={t('again.ask', { name })}
          description={t('again.warning')}
          confirmLabel={t('again.title')}
          state={undefined}
          onConfirm={() => {
            close();
            navigation.navigate('AddDevice', { againDeviceId: deviceId, resetConfirmed: true });
          }}
          onClose={close}
        />
      )}
    </Card>
  );
}
