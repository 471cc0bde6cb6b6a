import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Catalogue } from '../../services/api/records';

const initialState: Catalogue = { styles: [], templates: [] };

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: { setCatalogue: (_, { payload }: PayloadAction<Catalogue>) => payload },
});

export const { setCatalogue } = catalogueSlice.actions;
