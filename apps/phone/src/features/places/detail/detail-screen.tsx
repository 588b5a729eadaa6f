import { distanceM } from '@carpool/rules/geo';
import { placeName, type Place, type ServiceType } from '@carpool/rules/place';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppLink } from '../../../api/service-info';
import { useFormat } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { shareLink } from '../../../platform/share';
import { usePosition } from '../../../platform/use-position';
import { Badge } from '../../../ui/badge';
import { Button, IconButton } from '../../../ui/button';
import { IconSquare } from '../../../ui/icon';
import { useNavigation, type ScreenProps } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { toast } from '../../../ui/toast';
import { useLargeText } from '../../../ui/use-large-text';
import { useServerNow } from '../../../ui/use-server-now';
import { OpenNow } from '../open-now';
import { NavigateButton, RememberedWay } from '../route/navigate-button';
import { knownService } from '../route/use-drive';
import { useT as useRouteT } from '../route/words';
import { CATEGORY_ICONS, useTerms } from '../terms';
import { CopyAge, WithPlace } from '../with-place';
import { Information } from './information';
import { Manage } from './manage';
import { Photos } from './photos';
import { Services } from './services';
import { useT } from './words';

function Detail({ place, service }: { place: Place; service?: ServiceType }): ReactNode {
  const t = useT();
  const terms = useTerms();
  const routeLabel = useRouteT()('route');
  const format = useFormat();
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const large = useLargeText();
  const { position } = usePosition();
  const name = placeName(place, useLanguage());
  const link = useAppLink(`/places/${place.id}`);

  const share = (): void =>
    void shareLink(name, link).then(
      (outcome) => outcome === 'copied' && toast.done(t('copied')),
      toast.error,
    );

  return (
    <Screen
      title={terms(`category.${place.category}`)}
      actions={<IconButton icon="share" label={t('share')} onPress={share} />}
      footer={
        <Stack row wrap>
          <Button
            label={routeLabel}
            icon="route"
            variant="secondary"
            style={styles.action}
            onPress={() => navigation.push('PlaceRoute', { id: place.id, service })}
          />
          <NavigateButton place={place} service={service} from={position} style={styles.action} />
        </Stack>
      }
    >
      <CopyAge />
      <Stack row align="flex-start">
        {!large && <IconSquare name={CATEGORY_ICONS[place.category]} size={56} />}
        <Stack grow gap="xs">
          <Text variant="title" role="heading" aria-level={2} style={styles.name}>
            {name}
          </Text>
          <OpenNow place={place} nowMs={nowMs} />
          <Stack row wrap gap="sm">
            {position && (
              <Text variant="figure">{format.distance(distanceM(position, place))}</Text>
            )}
            {place.sample && <Badge tone="notice" label={terms('sample')} />}
          </Stack>
        </Stack>
      </Stack>
      <Services services={place.services} nowMs={nowMs} />
      <Information place={place} nowMs={nowMs} />
      <Photos paths={place.photos} name={name} />
      <Manage placeId={place.id} />
      <RememberedWay />
    </Screen>
  );
}

export function DetailScreen({ route: { params } }: ScreenProps<'PlaceDetail'>): ReactNode {
  return (
    <WithPlace id={params.id} title={useT()('title')}>
      {(place) => <Detail key={place.id} place={place} service={knownService(params.service)} />}
    </WithPlace>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 22, lineHeight: 26 },
  action: { flexGrow: 1 },
});
