import type { Waiting } from '@carpool/contract/office/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { QUEUE_REFRESH_MS, useReply } from '../../api/hooks';

export const useWaiting = (): UseQueryResult<Waiting> =>
  useReply('countWaiting', {}, { refetchInterval: QUEUE_REFRESH_MS });
