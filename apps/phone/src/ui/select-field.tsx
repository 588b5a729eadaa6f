import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { PressableBoard } from './board';
import { ErrorText } from './field';
import { Icon, type IconSource } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { shape, space } from './theme';

/** What every field that opens a picker takes. */
export interface SelectProps {
  label: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface SelectFieldProps extends SelectProps {
  icon: IconSource;
  text: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** A value that is chosen in a sheet rather than typed. */
export function SelectField(props: SelectFieldProps): ReactNode {
  const { label, icon, text, placeholder, error, disabled, style, onPress } = props;
  return (
    <Stack gap="xs" style={style}>
      <PressableBoard
        label={text ? `${label}, ${text}` : label}
        paint={disabled ? 'wall' : 'board'}
        disabled={disabled}
        faceStyle={styles.face}
        onPress={() => onPress()}
      >
        <Icon name={disabled ? 'lock' : icon} size={22} />
        <Stack grow gap="none">
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant={text ? 'title' : 'body'} color={text ? 'text' : 'textMuted'}>
            {text ?? placeholder}
          </Text>
        </Stack>
      </PressableBoard>
      <ErrorText>{error}</ErrorText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: shape.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
  },
});
