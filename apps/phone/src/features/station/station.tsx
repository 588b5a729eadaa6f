import { placeName, type Place } from '@carpool/rules/place';
import { isStale } from '@carpool/rules/stock';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '../../api/client';
import { errorText } from '../../i18n/errors';
import { useLanguage } from '../../i18n/language';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/field';
import { useNavigation } from '../../ui/navigation';
import { Row } from '../../ui/row';
import { Rule, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { useServerNow } from '../../ui/use-server-now';
import { useStationChange } from './queries';
import { ServicesSheet } from './services-sheet';
import { StockToggle } from './stock-toggle';
import { useT } from './words';

export function Station({ place }: { place: Place }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const [editing, setEditing] = useState(false);
  const { id, services, country, locality, city } = place;
  const name = placeName(place, useLanguage());
  const reconfirm = useStationChange(() => api.confirmStock({ params: { id } }));
  const stale = services.some((service) => isStale(service, nowMs));

  return (
    <Board flush role="group" aria-label={name}>
      <Board paint="sun" flush style={styles.sign}>
        <Row
          title={name}
          detail={[...new Set([locality, city])].join(', ')}
          aria-label={t('view', { place: name })}
          onPress={() => navigation.navigate('PlaceDetail', { id })}
        />
      </Board>
      {services.map((service) => (
        <Fragment key={service.id}>
          <StockToggle service={service} country={country} nowMs={nowMs} />
          <Rule />
        </Fragment>
      ))}
      <Stack gap="sm" style={styles.actions}>
        {services.length === 0 && <Text color="textMuted">{t('noServices')}</Text>}
        {stale && <Text variant="caption">{t('staleHint')}</Text>}
        {services.some(({ updatedAt }) => updatedAt) && (
          <Button
            label={t('stillCorrect')}
            icon="check"
            busy={reconfirm.isPending}
            onPress={() =>
              reconfirm.mutate(undefined, { onSuccess: () => toast.done(t('confirmed')) })
            }
          />
        )}
        <ErrorText>{reconfirm.error && errorText(reconfirm.error)}</ErrorText>
        <Button label={t('edit')} variant="link" icon="edit" onPress={() => setEditing(true)} />
      </Stack>
      {editing && <ServicesSheet place={place} onClose={() => setEditing(false)} />}
    </Board>
  );
}

const styles = StyleSheet.create({
  sign: { borderRadius: 0, borderTopWidth: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  actions: { padding: space.md, paddingBottom: space.xs },
});
