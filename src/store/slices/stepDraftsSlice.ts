import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { Edit, StepDraft } from '../../types/records';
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

function isConsultationEnded(edit: Edit): boolean {
  if (edit.collection !== 'consultations') return false;
  return (
    edit.operation === 'delete' || ('status' in edit.record && edit.record.status === 'complete')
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
      .addCase(applyServerChanges, (state, { payload: { deletions = [] } }) => {
        removeConsultationDrafts(
          state,
          deletions.map(({ id }) => id),
        );
      })
      .addCase(openSession, (state, { payload }) =>
        stepDraftsAdapter.setAll(state, payload.userData.stepDrafts),
      )
      .addCase(closeSession, () => initialState),
});

export const { setStepDraft, removeStepDraft } = stepDraftsSlice.actions;
