import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { getRecordId } from '../../services/sync/collections';
import type { Edit, StepDraft, SyncedRecord } from '../../types/records';
import { applyServerChanges, closeSession, openSession } from '../actions';
import { setEdits } from './editsSlice';

const stepDraftsAdapter = createEntityAdapter<StepDraft>();
const initialState = stepDraftsAdapter.getInitialState();

function removeConsultationDrafts(state: typeof initialState, consultationIds: string[]) {
  const draftIds = Object.values(state.entities)
    .filter(({ consultationId }) => consultationIds.includes(consultationId))
    .map(({ id }) => id);
  stepDraftsAdapter.removeMany(state, draftIds);
}

function isComplete(record: SyncedRecord): boolean {
  return 'status' in record && record.status === 'complete';
}

function isConsultationEnded(edit: Edit): boolean {
  return (
    edit.collection === 'consultations' && (edit.operation === 'delete' || isComplete(edit.record))
  );
}

/** The unsaved state of consultation steps. It is persisted on this phone and never sent. */
export const stepDraftsSlice = createSlice({
  name: 'stepDrafts',
  initialState,
  reducers: {
    setStepDraft: stepDraftsAdapter.setOne,
    removeStepDraft: stepDraftsAdapter.removeOne,
  },
  extraReducers: (builder) =>
    builder
      .addCase(setEdits, (state, { payload }) => {
        const endedIds = Object.values(payload)
          .filter(isConsultationEnded)
          .map(({ id }) => id);
        removeConsultationDrafts(state, endedIds);
      })
      .addCase(applyServerChanges, (state, { payload: { changes, deletions = [] } }) => {
        const completedIds = changes?.consultations?.filter(isComplete).map(getRecordId) ?? [];
        removeConsultationDrafts(state, [...completedIds, ...deletions.map(({ id }) => id)]);
      })
      .addCase(openSession, (state, { payload }) =>
        stepDraftsAdapter.setAll(state, payload.userData.stepDrafts),
      )
      .addCase(closeSession, () => initialState),
});

export const { setStepDraft, removeStepDraft } = stepDraftsSlice.actions;
