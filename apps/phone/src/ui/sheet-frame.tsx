import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommon } from '../i18n/words';
import { IconButton } from './button';
import { SheetOverlay } from './overlay';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, PaintContext, shape, space } from './theme';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Takes the whole height, so that a list of suggestions does not make it jump. */
  tall?: boolean;
  children?: ReactNode;
}

export function SheetFrame({ title, onClose, footer, tall, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const t = useCommon();
  const [height, setHeight] = useState(0);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <PaintContext value="wall">
            <Stack row style={styles.header}>
              <Text variant="sign" role="heading" aria-level={2} style={styles.tall}>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </Stack>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <Stack style={styles.content}>{footer}</Stack>}
          </PaintContext>
        </View>
      </KeyboardAvoidingView>
      <SheetOverlay sheetHeight={height} />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: shape.column,
    flexShrink: 1,
    borderTopWidth: shape.outline,
    borderColor: colors.outline,
    backgroundColor: colors.wall,
  },
  tall: { flex: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
}));
