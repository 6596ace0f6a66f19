/** Body colour and accessories. Both are account data: they record what is fitted. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RobotPage } from '../../components/robot/RobotPage';
import { useRobotPrompt } from '../../components/robot/RobotPrompt';
import { useSetColor } from '../../state/tasks';
import { useCatalog, useOwnedAccessories } from '../../state/catalog';
import { useBackendProblem } from '../../state/devices';
import { useDevice, useIsOffline } from '../../state/robot';
import { AddableRow, CatalogRow, OwnedRow } from './AccessoryRows';
import { ShellCard } from './ShellCard';

function OwnerContent({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const { bodyColor, fittedAccessoryIds } = useDevice(deviceId);
  const color = useSetColor(deviceId);
  const owned = useOwnedAccessories();
  const others = useCatalog('accessory').filter(item => !owned.some(({ id }) => id === item.id));
  const backendProblem = useBackendProblem();
  const disabled = useIsOffline(deviceId) || backendProblem !== null;
  return (
    <>
      <ShellCard
        color={color.pending ?? bodyColor}
        accessoryIds={fittedAccessoryIds}
        saving={!!color.pending}
        disabled={disabled}
        onChange={color.run}
      />
      <Card
        title={t('style.owned')}
        description={t(owned.length > 0 ? 'style.ownedLead' : 'style.noneOwned')}
      >
        {owned.map(item => (
          <OwnedRow key={item.id} deviceId={deviceId} item={item} disabled={disabled} />
        ))}
      </Card>
      <Card
        title={t('style.catalog')}
        description={others.length > 0 ? undefined : t('style.allOwned')}
      >
        {others.map(item => (
          <AddableRow key={item.id} deviceId={deviceId} item={item} disabled={disabled} />
        ))}
      </Card>
    </>
  );
}

function BrowseContent(): ReactElement {
  const { t } = useTranslation();
  const [prompt, ask] = useRobotPrompt();
  return (
    <>
      <ShellCard onChange={ask} />
      <Card title={t('style.catalog')}>
        {useCatalog('accessory').map(item => (
          <CatalogRow key={item.id} item={item} onAdd={ask} />
        ))}
      </Card>
      {prompt}
    </>
  );
}

export function StyleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('tile.Style')} needs="service" browsing={<BrowseContent />}>
      {deviceId => <OwnerContent deviceId={deviceId} />}
    </RobotPage>
  );
}
