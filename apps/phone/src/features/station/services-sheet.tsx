import { SERVICE_TYPES, type Place, type ServiceType } from '@carpool/rules/place';
import { Fragment, type ReactNode } from 'react';
import { api } from '../../api/client';
import { errorText } from '../../i18n/errors';
import { Board } from '../../ui/board';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import { Rule } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch';
import { SERVICE_ICONS, useTerms } from '../places/parts';
import { useStationChange } from './queries';
import { useT } from './words';

export function ServicesSheet({
  place,
  onClose,
}: {
  place: Place;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const terms = useTerms();
  const { id, services } = place;
  const change = useStationChange(
    ({ type, serviceId }: { type: ServiceType; serviceId?: string }) =>
      serviceId
        ? api.removeService({ params: { id, serviceId } })
        : api.addService({ params: { id }, body: { type } }),
  );

  async function flip(type: ServiceType, serviceId?: string): Promise<void> {
    const question = {
      title: t('removeTitle', { service: terms(`service.${type}`) }),
      body: t('removeBody'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (!serviceId || (await confirm(question))) change.mutate({ type, serviceId });
  }

  return (
    <Sheet visible title={t('editTitle')} onClose={onClose}>
      <ErrorText>{change.error && errorText(change.error)}</ErrorText>
      <Board flush>
        {SERVICE_TYPES.map((type, index) => {
          const sold = services.find((service) => service.type === type);
          const wish = change.isPending && change.variables.type === type && change.variables;
          return (
            <Fragment key={type}>
              {index > 0 && <Rule />}
              <SwitchRow
                icon={SERVICE_ICONS[type]}
                label={terms(`service.${type}`)}
                value={wish ? !wish.serviceId : !!sold}
                disabled={change.isPending}
                onChange={() => void flip(type, sold?.id)}
              />
            </Fragment>
          );
        })}
      </Board>
    </Sheet>
  );
}
