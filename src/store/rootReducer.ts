import { combineSlices } from '@reduxjs/toolkit';
import { catalogueSlice } from './slices/catalogueSlice';
import { connectionsSlice } from './slices/connectionsSlice';
import { editsSlice } from './slices/editsSlice';
import { lostEditsSlice } from './slices/lostEditsSlice';
import { reduceRecords } from './slices/recordsReducer';
import { sessionSlice } from './slices/sessionSlice';
import { stepDraftsSlice } from './slices/stepDraftsSlice';
import { syncSlice } from './slices/syncSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  catalogueSlice,
  { records: reduceRecords },
  editsSlice,
  lostEditsSlice,
  stepDraftsSlice,
  syncSlice,
  connectionsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
