import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accessoryById } from '../../../protocol/catalog/accessories';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { RemotePicture } from '../../components/RemotePicture';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { ToggleRow } from '../../components/ToggleRow';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useSetFitted, useSetOwned } from '../../state/tasks';
import type { CatalogEntry } from '../../state/catalog';
import { useDevices } from '../../state/devices';
import { useDevice } from '../../state/robot';

type RowProps = { item: CatalogEntry; button: ReactElement; children: ReactNode };

function Row({ item, button, children }: RowProps): ReactElement {
  // With large text the picture gives way, so that the name and its button stay on one row.
  const narrow = useIsNarrow(240);
  const picture = accessoryById(item.id) ? (
    <RobotFigure size={48} color="c4" accessoryIds={[item.id]} />
  ) : (
    <RemotePicture url={item.previewUrl} size={48} />
  );
  return (
    <View style={layout.row}>
      {!narrow && picture}
      <View style={layout.fill}>{children}</View>
      {button}
    </View>
  );
}

type CatalogProps = { item: CatalogEntry; busy?: boolean; disabled?: boolean; onAdd: () => void };

export function CatalogRow({ item, onAdd, ...state }: CatalogProps): ReactElement {
  const { t } = useTranslation();
  const add = (
    <Button
      {...state}
      kind="secondary"
      label={t('style.add')}
      accessibilityLabel={t('style.addItem', { item: item.name })}
      onPress={onAdd}
      testID={`accessory-add-${item.id}`}
    />
  );
  return (
    <Row item={item} button={add}>
      <AppText>{item.name}</AppText>
    </Row>
  );
}

type Props = { deviceId: string; item: CatalogEntry; disabled: boolean };

export function AddableRow({ deviceId, item, disabled }: Props): ReactElement {
  const { pending, run } = useSetOwned(deviceId, item.id);
  return (
    <CatalogRow item={item} busy={pending} disabled={disabled} onAdd={() => run(item, true)} />
  );
}

export function OwnedRow({ deviceId, item, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const fitted = useDevice(deviceId).fittedAccessoryIds.includes(item.id);
  const fit = useSetFitted(deviceId, item.id);
  const own = useSetOwned(deviceId, item.id);
  const list = (useDevices() ?? [])
    .filter(device => device.id !== deviceId && device.fittedAccessoryIds.includes(item.id))
    .map(({ name }) => name)
    .join(t('common.separator'));
  const removeButton = (
    <Button
      kind="plain"
      icon="trash-outline"
      accessibilityLabel={t('style.removeItem', { item: item.name })}
      busy={own.pending === false}
      disabled={disabled}
      onPress={() => own.run(item, false)}
      testID={`accessory-remove-${item.id}`}
    />
  );
  return (
    <Row item={item} button={removeButton}>
      <ToggleRow
        label={item.name}
        value={fit.pending ?? fitted}
        disabled={disabled}
        onChange={on => fit.run(item, on)}
        testID={`accessory-fitted-${item.id}`}
      >
        {!!list && (
          <AppText kind="hint" testID={`accessory-elsewhere-${item.id}`}>
            {t('style.fittedOn', { list })}
          </AppText>
        )}
      </ToggleRow>
    </Row>
  );
}
