import { combineSlices } from '@reduxjs/toolkit';
import { catalogueSlice } from './slices/catalogueSlice';
import { connectionsSlice } from './slices/connectionsSlice';
import { editsSlice } from './slices/editsSlice';
import { lostEditsSlice } from './slices/lostEditsSlice';
import { recordsSlice } from './slices/recordsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { stepDraftsSlice } from './slices/stepDraftsSlice';
import { syncSlice } from './slices/syncSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  catalogueSlice,
  recordsSlice,
  editsSlice,
  lostEditsSlice,
  stepDraftsSlice,
  syncSlice,
  connectionsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
