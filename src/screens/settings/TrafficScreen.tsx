/** Recent traffic, newest first, with secrets masked. Development builds only. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { useTraffic } from '../../state/phone';

export function TrafficScreen(): ReactElement {
  const { t } = useTranslation();
  const lines = useTraffic();
  return (
    <Page title={t('settings.traffic')}>
      {lines.length === 0 && <AppText kind="description">{t('settings.noTraffic')}</AppText>}
      {lines.map(({ id, time, label, body }) => (
        <View key={id} testID="traffic-line">
          <AppText kind="hint" tone="text">{`${time}  ${label}`}</AppText>
          <AppText kind="hint" selectable>
            {body}
          </AppText>
        </View>
      ))}
    </Page>
  );
}
