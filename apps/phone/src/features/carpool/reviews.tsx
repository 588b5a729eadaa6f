import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useReviews } from './passenger-queries';
import { Stars } from './stars';
import { useT } from './words';

/** A trip can be booked without them, so they simply stay away while they cannot be fetched. */
export function Reviews({ tripId }: { tripId: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const query = useReviews(tripId);
  const reviews = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (reviews.length === 0) return null;
  return (
    <Section title={t('reviews')}>
      {reviews.map(({ id, stars, comment, createdAt }) => (
        <Board key={id}>
          <Stack row wrap justify="space-between">
            <Stars count={stars} />
            <Text variant="caption" color="textMuted">
              {format.date(createdAt.slice(0, 10), 'MMM yyyy')}
            </Text>
          </Stack>
          {!!comment && <Text>{comment}</Text>}
        </Board>
      ))}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('moreReviews')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
