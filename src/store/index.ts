export type { RootState } from './rootReducer';
export * from './selectors';
export { updateUser } from './slices/sessionSlice';
export { deleteOnline, receiveRecord, writeOnline } from './thunks/onlineWrites';
export {
  deleteRecord,
  deleteUnusedPhoto,
  saveMedia,
  savePhoto,
  saveRecord,
  updateRecord,
} from './thunks/records';
export { endSession, startSession } from './thunks/session';
export { synchronizeRecords, waitUntilUploaded } from './thunks/sync';
