import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BodyColor } from '../../../protocol/records';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { SaveBadge } from '../../components/SaveBadge';
import { Touchable } from '../../components/Touchable';
import { CONTROL_RADIUS } from '../../theme/palette';
import { paletteStyles } from '../../theme/usePalette';

type Props = {
  /** Null is a colour that the app does not know. */
  color?: BodyColor | null;
  accessoryIds?: string[];
  saving?: boolean;
  disabled?: boolean;
  onChange: (color: BodyColor) => void;
};

export function ShellCard({
  color,
  accessoryIds,
  saving,
  disabled,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const title = t('style.shell');
  return (
    <Card
      title={title}
      description={t(color === null ? 'choices.unknown' : 'style.shellLead')}
      badge={<SaveBadge id="color" subject={title} state={saving ? 'saving' : undefined} />}
    >
      <View role="radiogroup" aria-label={title} style={styles.swatches}>
        {BodyColor.options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === color}
            testID={`color-${option}`}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={[
              styles.swatch,
              { flexBasis: 58 * fontScale },
              option === color && styles.chosen,
            ]}
          >
            <RobotFigure size={58} color={option} accessoryIds={accessoryIds} />
            <AppText kind="hint" tone="text">
              {t(`style.${option}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
    swatch: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 4,
      paddingVertical: 6,
      borderRadius: CONTROL_RADIUS,
      borderWidth: 2,
      borderColor: palette.card,
    },
    chosen: { borderColor: palette.primary },
  }),
);
