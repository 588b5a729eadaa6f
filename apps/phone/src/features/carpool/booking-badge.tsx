import type { BookingStatus } from '@carpool/rules/carpool/booking';
import type { ReactNode } from 'react';
import { Badge, type BadgeTone } from '../../ui/badge';
import type { IconSource } from '../../ui/icon';
import { useTripWords } from './shared-words';

const LOOKS: Record<BookingStatus, { tone: BadgeTone; icon: IconSource }> = {
  pending: { tone: 'notice', icon: 'clock' },
  accepted: { tone: 'success', icon: 'check' },
  declined: { tone: 'alarm', icon: 'close' },
  cancelled: { tone: 'alarm', icon: 'close' },
  completed: { tone: 'neutral', icon: 'flag' },
};

export function BookingBadge({ status }: { status: BookingStatus }): ReactNode {
  return <Badge {...LOOKS[status]} label={useTripWords()(status)} />;
}
