/** The faces and the dances in one list, which animates only the rows that are in view. */
import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';
import { DANCES } from '../../../protocol/catalog/dances';
import { faceById, FACES } from '../../../protocol/catalog/faces';
import type { BodyColor } from '../../../protocol/records';
import { AppText } from '../../components/AppText';
import { CardHeading, useCardStyles } from '../../components/Card';
import { layout } from '../../components/layout';
import { usePageBodyStyle } from '../../components/PageScroll';
import { RemotePicture } from '../../components/RemotePicture';
import { Face } from '../../components/robot/Face';
import { RobotFigure } from '../../components/robot/RobotFigure';
import { Touchable } from '../../components/Touchable';
import { useShouldAnimate } from '../../components/useShouldAnimate';
import { useCatalog, type CatalogEntry } from '../../state/catalog';
import { paletteStyles } from '../../theme/usePalette';

type Props = {
  color?: BodyColor | null;
  /** Null is a face that the app does not understand. */
  faceId?: string | null;
  /** The robot has no idle face to set. */
  hideFaces?: boolean;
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

type Row = { key: string; faces?: CatalogEntry[]; dance?: CatalogEntry };

const IN_VIEW = { itemVisiblePercentThreshold: 1 };

// Choosing a face then redraws two frames, not 24 drawings.
const MemoFace = memo(Face);
const MemoFigure = memo(RobotFigure);

function rowsOf(faces: CatalogEntry[], dances: CatalogEntry[], columns: number): Row[] {
  const faceRows = Array.from({ length: Math.ceil(faces.length / columns) }, (_, row) => ({
    key: `faces/${columns}/${row}`,
    faces: faces.slice(row * columns, (row + 1) * columns),
  }));
  return [
    ...(faces.length > 0 ? [{ key: 'faceHeading' }, { key: 'faceLead' }] : []),
    ...faceRows,
    { key: 'danceHeading' },
    ...dances.map(dance => ({ key: `dance/${dance.id}`, dance })),
  ];
}

function FacePicture({ item, animated }: { item: CatalogEntry; animated: boolean }): ReactElement {
  const art = FACES.find(({ id }) => id === item.id);
  return art ? (
    <MemoFace art={art} size={62} animated={animated} />
  ) : (
    <RemotePicture url={item.previewUrl} size={62} />
  );
}

type DanceProps = { item: CatalogEntry; size: number; color: Props['color']; animated: boolean };

function DancePicture({ item, ...figure }: DanceProps): ReactElement {
  const art = DANCES.find(({ id }) => id === item.id);
  return art ? (
    <MemoFigure {...figure} face={faceById(art.faceId)} dance={art.motion} />
  ) : (
    <RemotePicture url={item.previewUrl} size={figure.size} />
  );
}

export function Gallery({
  color,
  faceId,
  hideFaces,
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
  const allFaces = useCatalog('face');
  const dances = useCatalog('dance');
  const rows = useMemo(
    () => rowsOf(hideFaces ? [] : allFaces, dances, columns),
    [allFaces, columns, dances, hideFaces],
  );
  const headingIndices = rows.flatMap(({ key }, index) => (key.endsWith('Heading') ? [index] : []));
  const faceIsUnknown = faceId !== undefined && !allFaces.some(({ id }) => id === faceId);
  const [headingHeight, setHeadingHeight] = useState(0);
  const shouldAnimate = useShouldAnimate();
  const [inView, setInView] = useState<string[]>([]);
  const onViewable = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setInView(viewableItems.map(({ key }) => key)),
    [],
  );

  const faceButton = (face: CatalogEntry, animated: boolean): ReactElement => (
    <Touchable
      key={face.id}
      role="radio"
      aria-checked={face.id === faceId}
      testID={`face-${face.id}`}
      disabled={disabled}
      onPress={() => onFace(face.id)}
      style={[surface, styles.face, face.id === faceId && styles.chosen]}
    >
      <FacePicture item={face} animated={animated} />
      <AppText kind="hint" tone="text" style={layout.centredText}>
        {face.name}
      </AppText>
    </Touchable>
  );

  const renderRow = ({ item: { key, faces, dance } }: { item: Row }): ReactElement => {
    const animated = shouldAnimate && inView.includes(key);
    if (faces) {
      return <View style={styles.faces}>{faces.map(face => faceButton(face, animated))}</View>;
    }
    if (key === 'faceLead') {
      return (
        <AppText kind="description">{t(faceIsUnknown ? 'choices.unknown' : 'faces.lead')}</AppText>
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
    const { name } = dance;
    return (
      <View style={[surface, layout.row, styles.dance]}>
        <View style={[layout.row, layout.fill]}>
          <DancePicture
            item={dance}
            size={fontScale > 1.5 ? 40 : 64}
            color={color}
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
