import { openState } from '@carpool/rules/hours';
import type { Place } from '@carpool/rules/place';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { useT } from './words';

interface OpenNowProps {
  place: Place;
  nowMs: number;
  /** Leaves out the closing time. When a closed place opens is always worth saying. */
  brief?: boolean;
}

/** `Open now · closes at 22:00`, by the clocks of the place's own country. */
export function OpenNow({ place, nowMs, brief }: OpenNowProps): ReactNode {
  const t = useT();
  const now = openState(place, nowMs);
  if (now.state === 'unknown') {
    return (
      <Text variant="caption" color="textMuted">
        {t('hoursUnknown')}
      </Text>
    );
  }

  const open = now.state === 'open';
  let next = '';
  if (now.until) {
    const { time, inDays, weekday } = now.until;
    const day = t(inDays === 1 ? 'tomorrow' : weekday);
    // Nobody says "tomorrow" of a closing at two in the morning.
    const tonight = inDays === 0 || (open && inDays === 1 && time < '06:00');
    next = tonight
      ? t(open ? 'closes' : 'opens', { time })
      : t(open ? 'closesOn' : 'opensOn', { day, time });
  }
  return (
    <Text variant="caption" color="textMuted">
      <Text variant="label" color={open ? 'success' : 'danger'}>
        {t(open ? (next ? 'open' : 'alwaysOpen') : 'closed')}
      </Text>
      {!!next && !(brief && open) && ` · ${next}`}
    </Text>
  );
}
