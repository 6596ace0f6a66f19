/** The faces and the dances in one list, which animates only the rows that are in view. */
import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';
import { DANCES, type DanceArt } from '../../../protocol/catalog/dances';
import { faceById, FACES, type FaceArt } from '../../../protocol/catalog/faces';
import type { BodyColor } from '../../../protocol/records';
import { AppText } from '../../components/AppText';
import { CardHeading, useCardStyles } from '../../components/Card';
import { layout } from '../../components/layout';
import { usePageStyles } from '../../components/Page';
import { Face } from '../../components/robot/Face';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { Touchable } from '../../components/Touchable';
import { useMayAnimate } from '../../components/useMayAnimate';
import { useInterfaceLanguage } from '../../i18n';
import { paletteStyles } from '../../theme/usePalette';

type Props = {
  color?: BodyColor;
  faceId?: string;
  disabled?: boolean;
  onFace: (faceId: string) => void;
  renderPlay: (
    danceId: string,
    button: { label: string; spoken: string; testID: string },
  ) => ReactNode;
  header: ReactNode;
  footer: ReactElement;
};

type Row = { key: string; faces?: FaceArt[]; dance?: DanceArt };

const IN_VIEW = { itemVisiblePercentThreshold: 1 };

// Choosing a face then redraws two frames, not 24 drawings.
const StillFace = memo(Face);
const StillFigure = memo(RobotFigure);

function rowsOf(columns: number): Row[] {
  const faceRows = Array.from({ length: Math.ceil(FACES.length / columns) }, (_, row) => ({
    key: `faces/${columns}/${row}`,
    faces: FACES.slice(row * columns, (row + 1) * columns),
  }));
  return [...faceRows, { key: 'heading' }, ...DANCES.map(dance => ({ key: dance.id, dance }))];
}

export function Gallery({
  color,
  faceId,
  disabled,
  onFace,
  renderPlay,
  header,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { surface } = useCardStyles();
  const language = useInterfaceLanguage();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.min(4, Math.floor(width / (92 * fontScale))));
  const rows = useMemo(() => rowsOf(columns), [columns]);
  const mayAnimate = useMayAnimate();
  const [inView, setInView] = useState<string[]>([]);
  const onViewable = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setInView(viewableItems.map(({ key }) => key)),
    [],
  );

  const faceButton = (art: FaceArt, animated: boolean): ReactElement => (
    <Touchable
      key={art.id}
      role="radio"
      aria-checked={art.id === faceId}
      testID={`face-${art.id}`}
      disabled={disabled}
      onPress={() => onFace(art.id)}
      style={[surface, styles.face, art.id === faceId && styles.chosen]}
    >
      <StillFace art={art} size={62} animated={animated} />
      <AppText kind="hint" tone="text" style={layout.centredText}>
        {art.names[language]}
      </AppText>
    </Touchable>
  );

  const renderRow = ({ item: { key, faces, dance } }: { item: Row }): ReactElement => {
    const animated = mayAnimate && inView.includes(key);
    if (faces) {
      return <View style={styles.faces}>{faces.map(art => faceButton(art, animated))}</View>;
    }
    if (!dance) {
      return <CardHeading title={t('faces.dances')} />;
    }
    const name = dance.names[language];
    return (
      <View style={[surface, layout.row, styles.dance]}>
        <View style={[layout.row, layout.fill]}>
          <StillFigure
            size={fontScale > 1.5 ? 40 : 64}
            color={color}
            face={faceById(dance.faceId)}
            dance={dance.motion}
            animated={animated}
          />
          <AppText style={layout.shrink}>{name}</AppText>
        </View>
        {renderPlay(dance.id, {
          label: t('faces.play'),
          spoken: t('faces.playDance', { dance: name }),
          testID: `dance-play-${dance.id}`,
        })}
      </View>
    );
  };

  return (
    <FlatList
      tabIndex={0}
      testID="gallery"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={rows.length}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={onViewable}
      ListHeaderComponent={<View style={layout.stack}>{header}</View>}
      ListFooterComponent={footer}
      contentContainerStyle={usePageStyles().body}
    />
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    faces: { flexDirection: 'row', gap: 8 },
    face: {
      flex: 1,
      alignItems: 'center',
      gap: 6,
      paddingVertical: 8,
      borderWidth: 2,
      borderColor: palette.card,
    },
    chosen: { borderColor: palette.primary },
    dance: { paddingHorizontal: 12, paddingVertical: 8 },
  }),
);
