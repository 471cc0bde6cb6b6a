import { useState } from 'react';
import { synchronize } from '../store';
import { useAppDispatch } from './useStore';

/** Returns the `refreshing` and `onRefresh` props of a RefreshControl that runs a sync. */
export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await dispatch(synchronize());
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
