import { queryClient } from '../../api/query-client';
import { positionQuery } from '../../platform/use-position';
import { preload } from '../../ui/lazy';
import { loadList } from './screens';

/** Most visits go from Home to the list, whose code and position can be had while Home is read. */
export function getListReady(): void {
  preload(loadList);
  void queryClient.prefetchQuery(positionQuery({ ask: false }));
}
