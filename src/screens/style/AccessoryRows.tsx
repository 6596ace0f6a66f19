import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AccessoryArt } from '../../../protocol/catalog/accessories';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { ToggleRow } from '../../components/ToggleRow';
import { useIsNarrow } from '../../components/useIsNarrow';
import { catalogName } from '../../i18n';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount } from '../../state/account';
import { useErrand, useIsOffline } from '../../state/robot';
import { useCell } from '../../state/useCell';

type RowProps = { art: AccessoryArt; button: ReactElement; children: ReactElement };

function Row({ art, button, children }: RowProps): ReactElement {
  // With large text the picture gives way, so that the name and its button stay on one row.
  const narrow = useIsNarrow(240);
  return (
    <View style={layout.row}>
      {!narrow && <RobotFigure size={48} color="c4" accessoryIds={[art.id]} />}
      <View style={layout.fill}>{children}</View>
      {button}
    </View>
  );
}

type CatalogProps = { art: AccessoryArt; busy?: boolean; disabled?: boolean; onAdd: () => void };

export function CatalogRow({ art, onAdd, ...state }: CatalogProps): ReactElement {
  const { t } = useTranslation();
  const item = catalogName('accessory', art.id, art.names.en);
  const add = (
    <Button
      {...state}
      kind="secondary"
      label={t('style.add')}
      accessibilityLabel={t('style.addItem', { item })}
      onPress={onAdd}
      testID={`accessory-add-${art.id}`}
    />
  );
  return (
    <Row art={art} button={add}>
      <AppText>{item}</AppText>
    </Row>
  );
}

export function OwnedRow({ robot, art }: { robot: RobotSession; art: AccessoryArt }): ReactElement {
  const { t } = useTranslation();
  const { roster } = useAccount();
  const item = catalogName('accessory', art.id, art.names.en);
  const disabled = useIsOffline(robot);
  const fitted = useCell(robot.device).fittedAccessoryIds.includes(art.id);
  const [fitting, fit] = useErrand<boolean>(robot, `fit-${art.id}`);
  const [removing, remove] = useErrand<true>(robot, `remove-${art.id}`);
  const removeButton = (
    <Button
      kind="plain"
      icon="trash-outline"
      accessibilityLabel={t('style.removeItem', { item })}
      busy={removing}
      disabled={disabled}
      onPress={() => remove(true, () => roster.setOwned(art.id, false))}
      testID={`accessory-remove-${art.id}`}
    />
  );
  return (
    <Row art={art} button={removeButton}>
      <ToggleRow
        label={item}
        value={fitting ?? fitted}
        disabled={disabled}
        onChange={on => fit(on, () => roster.setFitted(robot.id, art.id, on))}
        testID={`accessory-fitted-${art.id}`}
      />
    </Row>
  );
}
