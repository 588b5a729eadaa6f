import type { StockAlert as Alert } from '@carpool/contract/places/schemas';
import type { PlaceService } from '@carpool/rules/place';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../../api/client';
import { useUser } from '../../../api/session';
import { SwitchRow } from '../../../ui/switch';
import { toast } from '../../../ui/toast';
import { offerPush } from '../../notifications/queries';
import { useAfterSignIn } from './after-sign-in';
import { useT } from './words';

const ALERTS = ['stock-alerts'];

/** Mounted while a service is out of stock. The server forgets an alert once it has been sent. */
export function StockAlert({ service }: { service: PlaceService }): ReactNode {
  const t = useT();
  const client = useQueryClient();
  const params = { id: service.placeId, serviceId: service.id };
  const { data: alerts = [] } = useQuery({
    queryKey: ALERTS,
    queryFn: async ({ signal }) => (await api.myStockAlerts({ signal })).items,
    enabled: !!useUser(),
    staleTime: 0,
  });
  const save = useMutation({
    mutationFn: (wanted: boolean): Promise<Alert | undefined> =>
      wanted ? api.setStockAlert({ params }) : api.removeStockAlert({ params }),
    async onSuccess(alert) {
      if (alert) offerPush();
      await client.invalidateQueries({ queryKey: ALERTS });
    },
    onError: toast.error,
  });
  const ask = useAfterSignIn(() => save.mutate(true));
  const on = save.isPending
    ? save.variables
    : alerts.some(({ serviceId }) => serviceId === service.id);
  return (
    <SwitchRow
      icon="bell"
      label={t('tellMe')}
      detail={on ? t('willTell') : undefined}
      value={on}
      disabled={save.isPending}
      onChange={(wanted) => (wanted ? ask() : save.mutate(false))}
    />
  );
}
