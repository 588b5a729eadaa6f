import { ratingInput, type RatingInput } from '@carpool/contract/carpool/inputs';
import type { Booking } from '@carpool/contract/carpool/schemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { alreadyDone } from '../../api/already-done';
import { api } from '../../api/client';
import { useFormat } from '../../i18n/format';
import { AwaitedScreen } from '../../ui/awaited-screen';
import { Board } from '../../ui/board';
import { ErrorText } from '../../ui/field';
import { FormField, useSchemaForm } from '../../ui/form';
import { FormScreen } from '../../ui/form-screen';
import { useNavigation, type ScreenProps } from '../../ui/navigation';
import { Rule } from '../../ui/stack';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useBooking } from './passenger-queries';
import { Person } from './person';
import { useTripChange } from './queries';
import { StarPicker } from './stars';
import { describeRide } from './trip-points';
import { useT } from './words';

function RatingForm({ booking, given }: { booking: Booking; given: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useSchemaForm(ratingInput, {
    stars: given,
    comment: '',
  });
  const stars = useController({ control, name: 'stars' });
  const rate = useTripChange(booking.tripId, (body: RatingInput) =>
    api.rateBooking({ params: { id: booking.id }, body }).catch(alreadyDone('already_rated')),
  );
  return (
    <FormScreen
      title={t('rate')}
      submitLabel={t('send')}
      saving={rate}
      dirty={!!formState.dirtyFields.comment}
      onSubmit={handleSubmit((body) => rate.mutate(body))}
      onSaved={() => {
        toast.done(t('thanksForRating'));
        navigation.goBack();
      }}
    >
      <Board>
        <Person
          name={booking.trip.driver.firstName}
          detail={describeRide(booking.trip, format, booking)}
        />
        <Rule />
        <Text variant="title" center>
          {t('howWasIt')}
        </Text>
        <StarPicker value={stars.field.value} onChange={stars.field.onChange} />
        <ErrorText>{stars.fieldState.error && t('missingStars')}</ErrorText>
      </Board>
      <FormField
        multiline
        control={control}
        name="comment"
        label={t('comment')}
        hint={t('commentHint')}
      />
    </FormScreen>
  );
}

export function RateScreen({ route: { params } }: ScreenProps<'RateTrip'>): ReactNode {
  const t = useT();
  const query = useBooking(params.bookingId);
  if (query.data) return <RatingForm booking={query.data} given={Number(params.stars) || 0} />;
  return <AwaitedScreen title={t('rate')} query={query} />;
}
