/** Body colour and accessories. Both are account data: they record what is fitted. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCESSORIES, type AccessoryArt } from '../../../protocol/catalog/accessories';
import type { BodyColor } from '../../../protocol/records';
import { Card } from '../../components/Card';
import { RobotPage } from '../../components/robot/RobotPage';
import { useRobotPrompt } from '../../components/robot/RobotPrompt';
import type { RobotSession } from '../../robot/RobotSession';
import { useAccount } from '../../state/account';
import { useErrand, useIsOffline } from '../../state/robot';
import { useCell } from '../../state/useCell';
import { CatalogRow, OwnedRow } from './AccessoryRows';
import { ShellCard } from './ShellCard';

function AddableRow({ robot, art }: { robot: RobotSession; art: AccessoryArt }): ReactElement {
  const { roster } = useAccount();
  const [adding, run] = useErrand<true>(robot, `add-${art.id}`);
  return (
    <CatalogRow
      art={art}
      busy={adding}
      disabled={useIsOffline(robot)}
      onAdd={() => run(true, () => roster.setOwned(art.id, true))}
    />
  );
}

function OwnerContent({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const { roster } = useAccount();
  const { bodyColor, fittedAccessoryIds } = useCell(robot.device);
  const [chosenColor, run] = useErrand<BodyColor>(robot, 'color');
  const ownedIds = useCell(roster.belongings)?.accessories.map(({ id }) => id) ?? [];
  const owned = ACCESSORIES.filter(({ id }) => ownedIds.includes(id));
  const others = ACCESSORIES.filter(art => !owned.includes(art));
  return (
    <>
      <ShellCard
        color={chosenColor ?? bodyColor}
        accessoryIds={fittedAccessoryIds}
        saving={!!chosenColor}
        disabled={useIsOffline(robot)}
        onChange={color => run(color, () => roster.edit(robot.id, { bodyColor: color }))}
      />
      <Card
        title={t('style.owned')}
        description={t(owned.length > 0 ? 'style.ownedLead' : 'style.noneOwned')}
      >
        {owned.map(art => (
          <OwnedRow key={art.id} robot={robot} art={art} />
        ))}
      </Card>
      <Card
        title={t('style.catalog')}
        description={others.length > 0 ? undefined : t('style.allOwned')}
      >
        {others.map(art => (
          <AddableRow key={art.id} robot={robot} art={art} />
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
        {ACCESSORIES.map(art => (
          <CatalogRow key={art.id} art={art} onAdd={ask} />
        ))}
      </Card>
      {prompt}
    </>
  );
}

export function StyleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('tile.Style')} browsing={<BrowseContent />}>
      {robot => <OwnerContent robot={robot} />}
    </RobotPage>
  );
}
