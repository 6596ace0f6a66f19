import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, CardHeading } from '../../components/Card';
import { ActionButton } from '../../components/robot/ActionButton';
import { LinkNotice } from '../../components/robot/LinkNotice';
import { RobotPage } from '../../components/robot/RobotPage';
import { useRobotPrompt } from '../../components/robot/RobotPrompt';
import { SettingBadge, ToggleCard } from '../../components/robot/SettingCards';
import { ToggleRow } from '../../components/ToggleRow';
import type { RobotSession } from '../../robot/RobotSession';
import { useSetting } from '../../state/robot';
import { useCell } from '../../state/useCell';
import { Gallery } from './Gallery';

function Controlled({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const { value, disabled } = useSetting(robot, 'idleFaceId');
  const badge = <SettingBadge robot={robot} setting="idleFaceId" id="face" />;
  return (
    <Gallery
      color={useCell(robot.device).bodyColor}
      faceId={value}
      disabled={disabled}
      onFace={idleFaceId => robot.settings.change({ idleFaceId })}
      renderPlay={(danceId, button) => (
        <ActionButton {...button} robot={robot} action={{ name: 'dance', danceId }} />
      )}
      header={
        <>
          <LinkNotice robot={robot} withAge />
          <CardHeading
            title={t('setting.idleFaceId')}
            description={t('faces.lead')}
            badge={badge}
          />
        </>
      }
      footer={
        <ToggleCard
          robot={robot}
          setting="danceToMusic"
          id="dance-to-music"
          label={t('faces.beat')}
        />
      }
    />
  );
}

function Browsed(): ReactElement {
  const { t } = useTranslation();
  const [prompt, ask] = useRobotPrompt();
  return (
    <>
      <Gallery
        onFace={ask}
        renderPlay={(_, button) => <Button {...button} kind="secondary" onPress={ask} />}
        header={<CardHeading title={t('setting.idleFaceId')} description={t('faces.lead')} />}
        footer={
          <Card title={t('setting.danceToMusic')}>
            <ToggleRow
              label={t('faces.beat')}
              value={false}
              onChange={ask}
              testID="dance-to-music"
            />
          </Card>
        }
      />
      {prompt}
    </>
  );
}

export function FacesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RobotPage title={t('tile.Faces')} scrollsItself browsing={<Browsed />}>
      {robot => <Controlled robot={robot} />}
    </RobotPage>
  );
}
