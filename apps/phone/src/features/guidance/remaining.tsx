import { timeLeftS, type GuidancePlan } from '@carpool/rules/guidance-plan';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Stack } from '../../ui/stack';
import { OfflineTag } from '../../ui/states';
import { Text } from '../../ui/text';
import { useT } from './words';

interface RemainingProps {
  plan: GuidancePlan;
  alongM: number;
  /** False for a line that the phone drew because the server could not be asked. */
  timed: boolean;
}

export function Remaining({ plan, alongM, timed }: RemainingProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const distance = format.distance(Math.max(0, plan.line.lengthM - alongM));
  const duration = format.duration(timeLeftS(plan, alongM));
  return (
    <Stack row wrap gap="sm" align="baseline">
      <Text variant="figure">{distance}</Text>
      {timed && <Text variant="title">{t('about', { duration })}</Text>}
      <OfflineTag />
    </Stack>
  );
}
