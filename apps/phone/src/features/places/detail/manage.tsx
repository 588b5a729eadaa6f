import { placesEndpoints } from '@carpool/contract/places/endpoints';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../../api/client';
import { useLiveEvent } from '../../../api/live';
import { useUser } from '../../../api/session';
import { errorText } from '../../../i18n/errors';
import { Banner } from '../../../ui/banner';
import { Board } from '../../../ui/board';
import { Button } from '../../../ui/button';
import { ErrorText } from '../../../ui/field';
import { FormField, useSchemaForm } from '../../../ui/form';
import { useNavigation } from '../../../ui/navigation';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { toast } from '../../../ui/toast';
import { offerPush } from '../../notifications/queries';
import { useMyStations } from '../my-stations';
import { useAfterSignIn } from './after-sign-in';
import { useT } from './words';

const MY_CLAIMS = ['my-claims'];

/** "I manage this station": the request, its state, and once granted the way to the Station area. */
export function Manage({ placeId }: { placeId: string }): ReactNode {
  const t = useT();
  const client = useQueryClient();
  const navigation = useNavigation();
  const mine = useMyStations().data?.some(({ id }) => id === placeId);
  const claim = useQuery({
    queryKey: MY_CLAIMS,
    queryFn: ({ signal }) => api.myClaims({ signal }),
    enabled: !!useUser(),
  }).data?.items.find((each) => each.placeId === placeId);
  const refresh = (): void => void client.invalidateQueries({ queryKey: MY_CLAIMS });
  useLiveEvent(
    'notification',
    ({ notification }) => notification.kind.startsWith('claim_') && refresh(),
  );

  const [asking, setAsking] = useState(false);
  const ask = useAfterSignIn(() => setAsking(true));
  // The form outlives the sheet, so closing it loses nothing that was typed.
  const form = useSchemaForm(placesEndpoints.claimPlace.body, { note: '' });
  const send = useMutation({
    mutationFn: (body: { note: string }) => api.claimPlace({ params: { id: placeId }, body }),
    onSuccess() {
      setAsking(false);
      toast.done(t('sent'));
      offerPush();
      refresh();
    },
  });
  const submit = (): void => void form.handleSubmit((body) => send.mutate(body))();

  if (!mine && claim?.status === 'pending')
    return <Banner tone="info" icon="clock" text={t('pending')} />;
  const declined = claim?.status === 'rejected' && t('rejected', { reason: claim.reason ?? '' });
  return (
    <Board flush>
      {mine ? (
        <Row
          icon="edit"
          title={t('mine')}
          detail={t('mineDetail')}
          onPress={() => navigation.navigate('StationArea')}
        />
      ) : (
        <Row icon="shop" title={t('manage')} detail={declined || t('manageDetail')} onPress={ask} />
      )}
      <Sheet
        visible={asking}
        title={t('manage')}
        onClose={() => setAsking(false)}
        footer={<Button label={t('send')} icon="send" busy={send.isPending} onPress={submit} />}
      >
        <Text>{t('manageIntro')}</Text>
        <FormField control={form.control} name="note" label={t('note')} multiline />
        <ErrorText>{send.error && errorText(send.error)}</ErrorText>
      </Sheet>
    </Board>
  );
}
