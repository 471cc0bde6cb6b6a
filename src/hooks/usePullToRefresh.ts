import { useState } from 'react';
import { synchronizeRecords } from '../store';
import { useAppDispatch } from './useStore';

/** Returns the `refreshing` and `onRefresh` props of a RefreshControl that runs a sync. */
export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshRecords() {
    setRefreshing(true);
    await dispatch(synchronizeRecords());
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refreshRecords };
}
