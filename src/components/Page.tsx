/** The frame of every screen: a header, a scrolling body, and a footer for one message and the toast. */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/palette';
import { paletteStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';
import { KeyboardAvoider } from './KeyboardAvoider';
import { layout } from './layout';
import { PageFooter } from './PageFooter';
import { PageScroll } from './PageScroll';
import { ObstacleBanner } from './robot/ObstacleBanner';
import { ToastBar } from './ToastBar';

export type PageProps = {
  title?: string;
  subtitle?: string;
  /** A `tab` has the tab bar under it. Only a `pushed` page has a way back. */
  place?: 'pushed' | 'tab' | 'first';
  /** Sits at the right of the header. */
  action?: ReactNode;
  /** The one message under the body. A tab shows the active robot's. */
  banner?: ReactNode;
  /** For a body that is a list of its own. */
  scrollsItself?: boolean;
  children: ReactNode;
};

export function Page({
  title,
  subtitle,
  place = 'pushed',
  action,
  banner = place === 'tab' && <ObstacleBanner />,
  scrollsItself,
  children,
}: PageProps): ReactElement {
  const { t } = useTranslation();
  const styles = usePageStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const padding = { paddingTop: insets.top, paddingBottom: place === 'tab' ? 0 : insets.bottom };
  return (
    <KeyboardAvoider style={styles.page}>
      <View style={[layout.fill, padding]}>
        {title && (
          <View style={[styles.header, place !== 'pushed' && styles.headerWithoutBack]}>
            {place === 'pushed' && (
              <Button
                kind="plain"
                icon="chevron-back"
                accessibilityLabel={t('common.back')}
                onPress={navigation.goBack}
                testID="back"
              />
            )}
            <View style={layout.fill}>
              <AppText kind="header" role="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </AppText>
              {subtitle && (
                <AppText
                  kind="hint"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.5}
                  testID="page-subtitle"
                >
                  {subtitle}
                </AppText>
              )}
            </View>
            {action}
          </View>
        )}
        <PageFooter
          banners={
            focused && (
              <>
                <ToastBar />
                {banner}
              </>
            )
          }
        >
          {scrollsItself ? children : <PageScroll>{children}</PageScroll>}
        </PageFooter>
      </View>
    </KeyboardAvoider>
  );
}

export const usePageStyles = paletteStyles(palette =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 56,
      paddingHorizontal: 6,
      paddingVertical: 4,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
    },
    headerWithoutBack: { paddingLeft: GUTTER },
  }),
);
