import type { Overview } from '@carpool/contract/office/schemas';
import { SECOND_MS } from '@carpool/rules/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useReply } from '../../api/hooks';

export const useOverview = (): UseQueryResult<Overview> =>
  useReply('getOverview', {}, { refetchInterval: 30 * SECOND_MS });
