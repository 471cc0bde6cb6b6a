import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getRecordKey } from '../../services/sync/collections';
import type { Edit } from '../../types/records';
import { closeSession, openSession } from '../actions';

export const editsAdapter = createEntityAdapter({ selectId: (edit: Edit) => getRecordKey(edit) });

/** The edit queue, with at most one edit per record. Selectors lay it over the server's records. */
export const editsSlice = createSlice({
  name: 'edits',
  initialState: editsAdapter.getInitialState(),
  reducers: {
    setEdits: editsAdapter.setMany,
    removeEdits(state, { payload: edits }: PayloadAction<Edit[]>) {
      editsAdapter.removeMany(state, edits.map(getRecordKey));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(openSession, (state, { payload }) =>
        editsAdapter.setAll(state, payload.userData.edits),
      )
      .addCase(closeSession, (state) => editsAdapter.removeAll(state)),
});

export const { setEdits, removeEdits } = editsSlice.actions;
