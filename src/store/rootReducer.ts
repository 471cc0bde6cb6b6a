import { combineSlices } from '@reduxjs/toolkit';
import { catalogueSlice } from './slices/catalogueSlice';
import { connectionsSlice } from './slices/connectionsSlice';
import { editsSlice } from './slices/editsSlice';
import { lastBookingSlice } from './slices/lastBookingSlice';
import { lostEditsSlice } from './slices/lostEditsSlice';
import { openPhotosSlice } from './slices/openPhotosSlice';
import { reduceRecords } from './slices/recordsReducer';
import { sessionSlice } from './slices/sessionSlice';
import { stepDraftsSlice } from './slices/stepDraftsSlice';
import { styleFitsSlice } from './slices/styleFitsSlice';
import { syncSlice } from './slices/syncSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  catalogueSlice,
  { records: reduceRecords },
  editsSlice,
  lostEditsSlice,
  stepDraftsSlice,
  styleFitsSlice,
  openPhotosSlice,
  syncSlice,
  connectionsSlice,
  lastBookingSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
