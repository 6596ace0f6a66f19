import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CommandButton } from '../../components/robot/CommandButton';
import { RobotPage } from '../../components/robot/RobotPage';
import { useRobotPrompt } from '../../components/robot/RobotPrompt';
import { SettingBadge, ToggleCard } from '../../components/robot/SettingCards';
import { ToggleRow } from '../../components/ToggleRow';
import { useDevice } from '../../state/robot';
import { useChangeSetting, useSetting } from '../../state/settings';
import { Gallery } from './Gallery';

function OwnerContent({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const { value, disabled, lacking } = useSetting(deviceId, 'idleFaceId');
  const change = useChangeSetting(deviceId);
  const badge = <SettingBadge deviceId={deviceId} setting="idleFaceId" id="face" />;
  return (
    <Gallery
      color={useDevice(deviceId).bodyColor}
      faceId={value}
      hideFaces={lacking}
      disabled={disabled}
      onFace={idleFaceId => change({ idleFaceId })}
      renderPlay={(danceId, button, doneMessage) => (
        <CommandButton
          {...button}
          doneMessage={doneMessage}
          deviceId={deviceId}
          action={{ name: 'dance', danceId }}
        />
      )}
      faceBadge={badge}
      footer={
        <ToggleCard
          deviceId={deviceId}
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
      {deviceId => <OwnerContent deviceId={deviceId} />}
    </RobotPage>
  );
}
