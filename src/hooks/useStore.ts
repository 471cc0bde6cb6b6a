import { useDispatch, useSelector, useStore } from 'react-redux';
import { createAuthorizationHeaders } from '../services/api/client';
import {
  type RootState,
  selectAvailability,
  selectIsFirstSyncPending,
  selectIsOnline,
  selectRecord,
  selectRecords,
  selectStudio,
  selectStyles,
  selectTemplates,
  selectUser,
} from '../store';
import type { AppDispatch, AppStore } from '../store/createAppStore';
import type { ListCollection } from '../types/records';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useRecord<Collection extends ListCollection>(
  collection: Collection,
  id: string | null | undefined,
) {
  return useAppSelector((state) => selectRecord(state, collection, id));
}

/** Returns the collection, newest createdAt first. */
export function useRecords<Collection extends ListCollection>(collection: Collection) {
  return useAppSelector((state) => selectRecords(state, collection));
}

export const useUser = () => useAppSelector(selectUser);
export const useIsArtist = () => useAppSelector((state) => selectUser(state)?.role === 'artist');
export const useAvailability = () => useAppSelector(selectAvailability);
export const useStudio = () => useAppSelector(selectStudio);
export const useStyles = () => useAppSelector(selectStyles);
export const useTemplates = () => useAppSelector(selectTemplates);
export const useIsOnline = () => useAppSelector(selectIsOnline);
export const useIsFirstSyncPending = () => useAppSelector(selectIsFirstSyncPending);

export function useStyle(styleId: string | null | undefined) {
  return useStyles().find(({ id }) => id === styleId);
}

/** The headers for a download that does not go through the API client. */
export function useAuthorizationHeaders() {
  return createAuthorizationHeaders(useAppSelector((state) => state.session.token));
}
