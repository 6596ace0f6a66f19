import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ActionButton } from '../../components/robot/ActionButton';
import { RobotPage } from '../../components/robot/RobotPage';
import { useRobotPrompt } from '../../components/robot/RobotPrompt';
import { SettingBadge, ToggleCard } from '../../components/robot/SettingCards';
import { ToggleRow } from '../../components/ToggleRow';
import type { RobotSession } from '../../robot/RobotSession';
import { useSetting } from '../../state/robot';
import { useCell } from '../../state/useCell';
import { Gallery } from './Gallery';

function OwnerContent({ robot }: { robot: RobotSession }): ReactElement {
  const { t } = useTranslation();
  const { value, disabled } = useSetting(robot, 'idleFaceId');
  const badge = <SettingBadge robot={robot} setting="idleFaceId" id="face" />;
  return (
    <Gallery
      color={useCell(robot.device).bodyColor}
      faceId={value}
      disabled={disabled}
      onFace={idleFaceId => robot.settings.change({ idleFaceId })}
      renderPlay={(danceId, button, doneMessage) => (
        <ActionButton
          {...button}
          doneMessage={doneMessage}
          robot={robot}
          action={{ name: 'dance', danceId }}
        />
      )}
      faceBadge={badge}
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

function BrowseContent(): ReactElement {
  const { t } = useTranslation();
  const [prompt, ask] = useRobotPrompt();
  return (
    <>
      <Gallery
        onFace={ask}
        renderPlay={(_, button) => <Button {...button} kind="secondary" onPress={ask} />}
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
    <RobotPage title={t('tile.Faces')} scrollsItself browsing={<BrowseContent />}>
      {robot => <OwnerContent robot={robot} />}
    </RobotPage>
  );
}
