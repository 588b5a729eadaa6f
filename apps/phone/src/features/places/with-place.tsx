import type { Place } from '@carpool/rules/place';
import type { ReactNode } from 'react';
import { useNavigation } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { Failure, Notice, OfflineTag } from '../../ui/states';
import { placesCopy } from './copies';
import { usePlace } from './use-place';
import { useT } from './words';

interface WithPlaceProps {
  id: string;
  /** Of the screen that stands in while there is no place to show. */
  title: string;
  children: (place: Place) => ReactNode;
}

/** The loading, failed and gone states of a screen about one place. */
export function WithPlace({ id, title, children }: WithPlaceProps): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { place, gone, error, retry } = usePlace(id);
  if (place) return children(place);
  const others = {
    label: t('seeOthers'),
    onPress: () => navigation.popTo('Places', {}, { merge: true }),
  };
  return (
    <Screen title={title}>
      {gone && <Notice icon="ban" title={t('goneTitle')} body={t('goneBody')} action={others} />}
      {!gone && (error ? <Failure error={error} onRetry={retry} /> : <SkeletonCards />)}
    </Screen>
  );
}

/** The "offline" tag, with the age of the phone's copy. */
export function CopyAge(): ReactNode {
  return <OfflineTag updatedAtMs={placesCopy.useState(({ syncedAt }) => syncedAt)} />;
}
