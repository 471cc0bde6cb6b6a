import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../types/api.generated';
import { applyServerChanges, closeSession, openSession, type SessionEndReason } from '../actions';

/** unconfirmed: DELETE /account failed, but the server may have applied it. */
type DeletionStatus = 'none' | 'pending' | 'unconfirmed';

interface SessionState {
  status: 'restoring' | 'signedIn' | SessionEndReason;
  token: string | null;
  user: User | null;
  deletionStatus: DeletionStatus;
}

const initialState: SessionState = {
  status: 'restoring',
  token: null,
  user: null,
  deletionStatus: 'none',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setToken(state, { payload: token }: PayloadAction<string>) {
      state.token = token;
    },
    setDeletionStatus(state, { payload }: PayloadAction<DeletionStatus>) {
      state.deletionStatus = payload;
    },
    updateUser(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(openSession, (_, { payload: { token, user, isDeletionUnconfirmed } }) => ({
        status: 'signedIn',
        token,
        user,
        deletionStatus: isDeletionUnconfirmed ? 'unconfirmed' : 'none',
      }))
      .addCase(applyServerChanges, (state) => {
        // A successful response shows that the account still exists.
        if (state.deletionStatus === 'unconfirmed') state.deletionStatus = 'none';
      })
      .addCase(closeSession, (_, { payload: status }) => ({ ...initialState, status })),
});

export const { setDeletionStatus, setToken, updateUser } = sessionSlice.actions;
