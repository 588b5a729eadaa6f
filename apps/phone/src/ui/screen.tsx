import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommon } from '../i18n/words';
import { IconButton } from './button';
import { useNavigation } from './navigation';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, PaintContext, shape, space, useTheme } from './theme';

interface ScreenFrameProps {
  title: string;
  paint?: 'lagoon' | 'coral' | 'sun';
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header while the content scrolls: tabs, filters. */
  pinned?: ReactNode;
  /** The main action, within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** The content fills the screen unpadded and scrolls by itself: a map, a long list. */
  fill?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of every screen but Home: fascia, safe areas, keyboard and action bar. */
export function Screen(props: ScreenFrameProps): ReactNode {
  const {
    title,
    paint = 'lagoon',
    actions,
    pinned,
    footer,
    fill,
    onRefresh,
    scrollRef,
    children,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const t = useCommon();
  const [refreshing, setRefreshing] = useState(false);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const goBack = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home');
  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fascia, { backgroundColor: colors[paint], paddingTop: top + space.xs }]}>
        <PaintContext value={paint}>
          <IconButton icon="back" label={t('back')} onPress={goBack} />
          <Text variant="sign" role="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {actions}
        </PaintContext>
      </View>
      {pinned && <Stack style={styles.pinned}>{pinned}</Stack>}
      {fill ? (
        <View style={[styles.fill, !footer && { marginBottom: bottom }]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a page that has nothing to focus.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.xl + (footer ? 0 : bottom) },
          ]}
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />
          }
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Stack gap="sm" style={[styles.footer, { paddingBottom: bottom + space.lg }]}>
          {footer}
        </Stack>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.wall },
  fill: { flex: 1, minWidth: 0 },
  fascia: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderBottomWidth: shape.outline,
    borderColor: colors.shadow,
  },
  pinned: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: shape.outline,
    borderColor: colors.outline,
    backgroundColor: colors.board,
  },
}));
