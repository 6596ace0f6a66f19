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
import { usePageBodyStyle } from '../../components/PageScroll';
import { Face } from '../../components/robot/Face';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { Touchable } from '../../components/Touchable';
import { useShouldAnimate } from '../../components/useShouldAnimate';
import { catalogName } from '../../i18n';
import { paletteStyles } from '../../theme/usePalette';

type Props = {
  color?: BodyColor;
  /** Null is a face that the app does not understand. */
  faceId?: string | null;
  disabled?: boolean;
  onFace: (faceId: string) => void;
  renderPlay: (
    danceId: string,
    button: { label: string; accessibilityLabel: string; testID: string },
    doneMessage: string,
  ) => ReactNode;
  /** The idle face's save state. */
  faceBadge?: ReactNode;
  footer: ReactElement;
};

type Row = { key: string; faces?: FaceArt[]; dance?: DanceArt };

const IN_VIEW = { itemVisiblePercentThreshold: 1 };

// Choosing a face then redraws two frames, not 24 drawings.
const MemoFace = memo(Face);
const MemoFigure = memo(RobotFigure);

function rowsOf(columns: number): Row[] {
  const faceRows = Array.from({ length: Math.ceil(FACES.length / columns) }, (_, row) => ({
    key: `faces/${columns}/${row}`,
    faces: FACES.slice(row * columns, (row + 1) * columns),
  }));
  return [
    { key: 'faceHeading' },
    { key: 'faceLead' },
    ...faceRows,
    { key: 'danceHeading' },
    ...DANCES.map(dance => ({ key: dance.id, dance })),
  ];
}

export function Gallery({
  color,
  faceId,
  disabled,
  onFace,
  renderPlay,
  faceBadge,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { surface } = useCardStyles();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.min(4, Math.floor(width / (92 * fontScale))));
  const rows = useMemo(() => rowsOf(columns), [columns]);
  const headingIndices = [0, rows.findIndex(({ key }) => key === 'danceHeading')];
  const [headingHeight, setHeadingHeight] = useState(0);
  const shouldAnimate = useShouldAnimate();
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
      <MemoFace art={art} size={62} animated={animated} />
      <AppText kind="hint" tone="text" style={layout.centredText}>
        {catalogName('face', art.id, art.names.en)}
      </AppText>
    </Touchable>
  );

  const renderRow = ({ item: { key, faces, dance } }: { item: Row }): ReactElement => {
    const animated = shouldAnimate && inView.includes(key);
    if (faces) {
      return <View style={styles.faces}>{faces.map(art => faceButton(art, animated))}</View>;
    }
    if (key === 'faceLead') {
      return (
        <AppText kind="description">
          {t(faceId === null ? 'choices.unknown' : 'faces.lead')}
        </AppText>
      );
    }
    if (key === 'faceHeading') {
      return (
        <View
          style={styles.heading}
          onLayout={event => setHeadingHeight(event.nativeEvent.layout.height)}
        >
          <CardHeading title={t('setting.idleFaceId')} badge={faceBadge} />
        </View>
      );
    }
    if (!dance) {
      // A browser stacks sticky headings, so this one must be tall enough to hide the first.
      return (
        <View style={[styles.heading, { minHeight: headingHeight }]}>
          <CardHeading title={t('faces.dances')} />
        </View>
      );
    }
    const name = catalogName('dance', dance.id, dance.names.en);
    return (
      <View style={[surface, layout.row, styles.dance]}>
        <View style={[layout.row, layout.fill]}>
          <MemoFigure
            size={fontScale > 1.5 ? 40 : 64}
            color={color}
            face={faceById(dance.faceId)}
            dance={dance.motion}
            animated={animated}
          />
          <AppText style={layout.shrink}>{name}</AppText>
        </View>
        {renderPlay(
          dance.id,
          {
            label: t('faces.play'),
            accessibilityLabel: t('faces.playDance', { dance: name }),
            testID: `dance-play-${dance.id}`,
          },
          t('faces.started', { dance: name }),
        )}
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
      // The heading stays in view over its rows, and the save state with it.
      stickyHeaderIndices={headingIndices}
      ListFooterComponent={footer}
      contentContainerStyle={[usePageBodyStyle(), styles.list]}
    />
  );
}

const useStyles = paletteStyles(palette =>
  StyleSheet.create({
    list: { paddingTop: 4, gap: 10 },
    heading: { paddingVertical: 11, backgroundColor: palette.page },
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
