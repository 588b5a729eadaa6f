import { CODE_LENGTH } from '@carpool/rules/sign-in';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Board } from '../../ui/board';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { makeStyles, shape } from '../../ui/theme';

interface CodeInputProps {
  label: string;
  code: string;
  invalid: boolean;
  disabled: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that pasting and autofill work as in any field. */
export function CodeInput({ label, code, invalid, disabled, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <View>
        <Stack row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <Board
              key={index}
              flush
              paint={disabled ? 'wall' : 'board'}
              style={[
                styles.box,
                invalid && styles.invalid,
                !disabled && index === code.length && styles.next,
              ]}
            >
              <Text variant="display">{code[index]}</Text>
            </Board>
          ))}
        </Stack>
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          autoFocus
          caretHidden
          readOnly={disabled}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(typed) => onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { flex: 1, minHeight: shape.button, alignItems: 'center', justifyContent: 'center' },
  invalid: { borderColor: colors.danger },
  next: { borderColor: colors.link, borderBottomWidth: 6 },
  // iOS sends no touch to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
