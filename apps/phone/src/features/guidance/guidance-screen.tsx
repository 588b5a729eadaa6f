import { queryPoint } from '@carpool/contract/shapes';
import { useEffect, useMemo, type ReactNode } from 'react';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/states';
import { startDriving } from '../driving/queries';
import { JourneyView } from './journey-view';
import { useT } from './words';

export function GuidanceScreen({ route: { params } }: ScreenProps<'Guidance'>): ReactNode {
  const t = useT();
  // A link may lack any of them.
  const { lat, lng, label, placeId, service } = { ...params };
  const name = label || t('title');
  const destination = useMemo(() => {
    const point = queryPoint.safeParse(`${lng},${lat}`).data;
    return point && { ...point, label: name, placeId, service };
  }, [lat, lng, name, placeId, service]);

  // A link or a reloaded page must not start tracking by itself.
  const openedInApp = typeof lat === 'number';
  useEffect(() => {
    if (openedInApp) void startDriving();
  }, [openedInApp]);

  return destination ? (
    <JourneyView key={`${lng},${lat}`} destination={destination} />
  ) : (
    <Screen title={t('title')}>
      <Notice icon="pin" title={t('badLink')} body={t('badLinkHint')} />
    </Screen>
  );
}
