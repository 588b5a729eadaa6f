import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Board } from './board';
import { Icon, type IconSource } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, shape, space, useTheme } from './theme';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a search bar, whose placeholder already says it. Screen readers still get the label. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconSource;
  before?: ReactNode;
  after?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Why something was refused, said beside it and read aloud as it appears. */
export function ErrorText({ children }: { children?: string | null }): ReactNode {
  if (!children) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" color="danger">
      {children}
    </Text>
  );
}

export function Field(props: FieldProps): ReactNode {
  const { label, labelHidden, error, hint, icon, before, after, containerStyle, ...input } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs" style={containerStyle}>
      {!labelHidden && <Text variant="label">{label}</Text>}
      <Board flush style={[styles.frame, focused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <Stack style={styles.icon}>
            <Icon name={icon} size={22} />
          </Stack>
        )}
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.link}
          keyboardAppearance={scheme}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, input.style]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {after}
      </Board>
      <ErrorText>{error}</ErrorText>
      {!!hint && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flexDirection: 'row', alignItems: 'center' },
  focused: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: shape.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
}));
