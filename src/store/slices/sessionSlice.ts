import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../types/api.generated';
import { closeSession, openSession, type SessionEndReason } from '../actions';

interface SessionState {
  status: 'restoring' | 'signedIn' | SessionEndReason;
  token: string | null;
  user: User | null;
}

const initialState: SessionState = { status: 'restoring', token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setToken(state, { payload: token }: PayloadAction<string>) {
      state.token = token;
    },
    updateUser(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(openSession, (_, { payload: { token, user } }) => ({
        status: 'signedIn',
        token,
        user,
      }))
      .addCase(closeSession, (_, { payload: status }) => ({ ...initialState, status })),
});

export const { setToken, updateUser } = sessionSlice.actions;
