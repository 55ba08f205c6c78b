import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n';
import { IconButton } from './Button';
import { Text } from './Text';
import { colors, spacing } from './theme';
import { useToastAnchor, useToastHeight } from './toast';
import { useBrowserPage } from './useBrowserPage';
import { useLayout } from './useLayout';

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = navigateBack }: { readonly onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton label={t('common.back')} icon={ChevronLeft} onPress={onPress} />;
}

interface ScreenProps {
  readonly title: string;
  readonly children: ReactNode;
  /** The root screen has a large title and no Back button. */
  readonly isRoot?: boolean;
  readonly onBack?: () => void;
  /** At the end of the header. */
  readonly headerAction?: ReactNode;
  /** Stays below the content. */
  readonly footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself. */
  readonly isScrollable?: boolean;
  /** Of the centred column, in points before `Layout.scale`. */
  readonly maxWidth?: number;
}

export function Screen({
  title,
  children,
  isRoot = false,
  onBack,
  headerAction,
  footer,
  isScrollable = true,
  maxWidth = 720,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: maxWidth * useLayout().scale }];
  const [footerHeight, setFooterHeight] = useState(0);
  const rootRef = useBrowserPage(title);
  const toastHeight = useToastHeight();
  useToastAnchor('bottom', insets.bottom + footerHeight + spacing.sm);
  return (
    <View
      ref={rootRef}
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[column, styles.header]}>
        {!isRoot && <BackButton onPress={onBack} />}
        <Text role="heading" variant={isRoot ? 'display' : 'heading'} maxFontScale={1.4} style={styles.fill}>
          {title}
        </Text>
        {headerAction}
      </View>
      {isScrollable ? (
        <ScrollView
          tabIndex={isRoot ? undefined : 0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {/* The content ends above a toast, which therefore covers no control. */}
      {toastHeight > 0 && <View style={{ height: toastHeight + 2 * spacing.sm }} />}
      <View
        style={[column, footer ? styles.footer : null]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
