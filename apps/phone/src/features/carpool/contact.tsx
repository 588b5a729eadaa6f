import type { TripBooking, TripSummary } from '@carpool/contract/carpool/schemas';
import { contactIsVisible } from '@carpool/rules/carpool/booking';
import { formatPhone } from '@carpool/rules/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { callLink, whatsAppLink } from '../../platform/links';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { follow } from '../../ui/toast';
import { useServerNow } from '../../ui/use-server-now';
import { useTripWords } from './shared-words';
import { describeRide } from './trip-points';

/** The other party's number, Call and WhatsApp. A copy kept offline stops showing them on time. */
export function Contact({ trip, booking }: { trip: TripSummary; booking: TripBooking }): ReactNode {
  const t = useTripWords();
  const format = useFormat();
  const visible = contactIsVisible(booking.status, trip.departAt, useServerNow());
  if (!booking.contact || !visible) return null;
  const { phone } = booking.contact;
  const name = booking.contact.name ?? formatPhone(phone);
  const greeting = t('greeting', { trip: describeRide(trip, format, booking) });
  return (
    <>
      <Text selectable variant="label">
        {formatPhone(phone)}
      </Text>
      <Stack row wrap>
        <Button
          compact
          variant="accent"
          icon="phone"
          label={t('call')}
          spokenLabel={t('callPerson', { name })}
          style={styles.half}
          onPress={() => follow(callLink(phone))}
        />
        <Button
          compact
          variant="accent"
          icon="chat"
          label="WhatsApp"
          spokenLabel={t('whatsAppPerson', { name })}
          style={styles.half}
          onPress={() => follow(whatsAppLink(phone, greeting))}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
