import type { TripSummary } from '@carpool/contract/carpool/schemas';
import type { ReactNode } from 'react';
import { useAppLink } from '../../api/service-info';
import { useFormat } from '../../i18n/format';
import { shareLink } from '../../platform/share';
import { IconButton } from '../../ui/button';
import { toast } from '../../ui/toast';
import { useTripWords } from './shared-words';
import { describeRide } from './trip-points';

export function ShareButton({ trip }: { trip: TripSummary }): ReactNode {
  const t = useTripWords();
  const format = useFormat();
  const link = useAppLink(`/trips/${trip.id}`);
  async function share(): Promise<void> {
    const values = { trip: describeRide(trip, format), price: format.money(trip.priceXof) };
    if ((await shareLink(t('shareText', values), link)) === 'copied') toast.done(t('linkCopied'));
  }
  return (
    <IconButton icon="share" label={t('share')} onPress={() => void share().catch(toast.error)} />
  );
}
