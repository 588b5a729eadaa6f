import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { shape } from '../../ui/theme';
import { useT } from './words';

const SCALE = [1, 2, 3, 4, 5];

export function Stars({ count }: { count: number }): ReactNode {
  return (
    <Stack row gap="none" accessible role="img" aria-label={useT()('stars', { count })}>
      {SCALE.map((star) => (
        <Icon key={star} name="star" size={18} fill={star <= count ? 'sun' : undefined} />
      ))}
    </Stack>
  );
}

interface StarPickerProps {
  value?: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ value = 0, onChange }: StarPickerProps): ReactNode {
  const t = useT();
  return (
    <Stack row gap="none" justify="center" role="radiogroup" aria-label={t('yourRating')}>
      {SCALE.map((count) => (
        <Pressable
          key={count}
          role="radio"
          aria-label={t('stars', { count })}
          aria-checked={count === value}
          style={styles.target}
          onPress={() => onChange(count)}
        >
          {({ pressed }) => (
            <Icon name="star" size={36} fill={pressed || count <= value ? 'sun' : undefined} />
          )}
        </Pressable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: {
    width: shape.target,
    height: shape.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
