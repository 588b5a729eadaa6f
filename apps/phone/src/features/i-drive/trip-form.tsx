import type { Trip, TripSummary } from '@carpool/contract/carpool/schemas';
import type { Vehicle } from '@carpool/contract/drivers/schemas';
import { itineraryOf } from '@carpool/rules/carpool/planning';
import { seatsTaken, termsChange } from '@carpool/rules/carpool/trip';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { alreadyDone } from '../../api/already-done';
import { useAttemptId } from '../../api/attempt-id';
import { api } from '../../api/client';
import { useRoute } from '../../api/route-provider';
import { useCommon } from '../../i18n/words';
import { Banner } from '../../ui/banner';
import { confirm } from '../../ui/confirm';
import { FormField, useSchemaForm } from '../../ui/form';
import { FormScreen } from '../../ui/form-screen';
import { useNavigation } from '../../ui/navigation';
import { Skeleton } from '../../ui/skeleton';
import { toast } from '../../ui/toast';
import { useServerNow } from '../../ui/use-server-now';
import { RouteMap } from '../carpool/parts';
import { refreshTrip } from '../carpool/queries';
import { offerPush } from '../notifications/queries';
import { DepartureFields } from './departure-fields';
import { useDriverTripWords } from './driver-trip-words';
import { OfferFields } from './offer-fields';
import { RouteFields } from './route-fields';
import {
  departuresOf,
  startingDraft,
  toTripInput,
  tripDraft,
  type Source,
  type TripDraft,
} from './trip-draft';

/** It gives no trip when an earlier try, whose reply was lost, had already published. */
function useSaveTrips(
  edited: Trip | undefined,
): UseMutationResult<TripSummary[], Error, TripDraft> {
  const headers = { 'idempotency-key': useAttemptId() };
  return useMutation({
    async mutationFn(draft: TripDraft) {
      const body = toTripInput(draft, edited);
      if (edited) return [await api.updateTrip({ params: { id: edited.id }, body })];
      const series = { ...body, departAts: departuresOf(draft) };
      const publishing = draft.repeat
        ? api.createTripSeries({ headers, body: series }).then(({ items }) => items)
        : api.createTrip({ headers, body }).then((trip) => [trip]);
      return (await publishing.catch(alreadyDone('idempotency_key_reused'))) ?? [];
    },
    onSuccess: (trips) => Promise.all(trips.map(({ id }) => refreshTrip(id))),
  });
}

export function TripForm({
  vehicles,
  source,
}: {
  vehicles: Vehicle[];
  source?: Source;
}): ReactNode {
  const t = useDriverTripWords();
  const common = useCommon();
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const [defaults] = useState(() => startingDraft(vehicles, nowMs, source));
  const form = useSchemaForm(tripDraft, defaults);
  const { control, formState } = form;
  const draft = useWatch({ control }) as Partial<TripDraft>;
  const { from, to, stops = [] } = draft;
  const points = from && to ? [from, ...stops, to] : null;
  const { route } = useRoute(points);

  const edited = source?.purpose === 'edit' ? source.trip : undefined;
  const taken = edited ? seatsTaken(edited) : 0;
  const save = useSaveTrips(edited);
  const count = departuresOf(draft).length;

  async function submit(valid: TripDraft): Promise<void> {
    const waiting = edited?.requests.filter(({ status }) => status === 'pending').length;
    if (
      edited &&
      waiting &&
      termsChange({ ...edited, ...itineraryOf(edited) }, toTripInput(valid, edited))
    ) {
      const body = t('changeBody', { count: waiting });
      if (!(await confirm({ title: t('changeTitle'), body, confirmLabel: t('edit') }))) return;
    }
    save.mutate(valid);
  }

  function leave([first, ...others]: TripSummary[]): void {
    if (first) toast.done(edited ? t('saved') : t('published', { count: others.length + 1 }));
    else toast.news(t('alreadyPublished'));
    if (edited) return navigation.goBack();
    offerPush();
    if (first && others.length === 0) navigation.replace('DriverTrip', { id: first.id });
    else navigation.popTo('IDrive', { tab: 'trips' });
  }

  return (
    <FormScreen
      title={t(source?.purpose ?? 'newTrip')}
      submitLabel={edited ? common('save') : t('publishMany', { count })}
      saving={save}
      dirty={formState.isDirty}
      problem={Object.keys(formState.errors).length > 0 ? t('checkFields') : undefined}
      onSubmit={form.handleSubmit(submit)}
      onSaved={leave}
    >
      {taken > 0 && <Banner icon="lock" text={t('locked')} />}
      <RouteFields form={form} locked={taken > 0} />
      <DepartureFields form={form} locked={taken > 0} canRepeat={!edited} />
      {points && (route ? <RouteMap route={route} points={points} /> : <Skeleton height={240} />)}
      <OfferFields form={form} vehicles={vehicles} distanceM={route?.distanceM} taken={taken} />
      <FormField
        multiline
        control={control}
        name="meetingPoint"
        label={t('meetingPoint')}
        placeholder={t('meetingExample')}
        hint={t('meetingHint')}
      />
    </FormScreen>
  );
}
