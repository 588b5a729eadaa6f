import type { TripSummary } from '@carpool/contract/carpool/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Board } from '../../ui/board';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTripWords } from './shared-words';

interface PersonProps {
  name: string | null;
  /** Shown for a driver. */
  rating?: Pick<TripSummary['driver'], 'ratingAvg' | 'ratingCount'>;
  detail?: string;
  after?: ReactNode;
}

function Rating({ ratingAvg, ratingCount }: NonNullable<PersonProps['rating']>): ReactNode {
  const t = useTripWords();
  const format = useFormat();
  if (ratingAvg === null) {
    return (
      <Text variant="label" color="link">
        {t('newDriver')}
      </Text>
    );
  }
  const stars = format.number(ratingAvg, 1);
  return (
    <Stack
      row
      gap="xs"
      accessible
      role="img"
      aria-label={t('rated', { stars, count: ratingCount })}
    >
      <Icon name="star" size={16} fill="sun" />
      <Text variant="label">{stars}</Text>
      <Text variant="caption" color="textMuted">{`(${ratingCount})`}</Text>
    </Stack>
  );
}

/** A driver or a passenger, with their initial in place of a photo that would cost data. */
export function Person({ name, rating, detail, after }: PersonProps): ReactNode {
  const t = useTripWords();
  const shown = name ?? t('anonymous');
  return (
    <Stack row wrap gap="sm">
      <Stack row gap="sm" style={styles.person}>
        <Board flush aria-hidden paint="sun" style={styles.initial}>
          <Text variant="title" allowFontScaling={false}>
            {[...shown][0]?.toUpperCase()}
          </Text>
        </Board>
        <Stack gap="none" style={styles.name}>
          <Text variant="title">{shown}</Text>
          {rating && <Rating {...rating} />}
          {!!detail && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Stack>
      </Stack>
      {after}
    </Stack>
  );
}

const styles = StyleSheet.create({
  initial: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  // What comes after moves to the next line before a name would break.
  person: { flexGrow: 1, flexShrink: 1 },
  name: { flexShrink: 1 },
});
