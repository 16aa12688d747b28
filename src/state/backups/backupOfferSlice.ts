import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface BackupOfferState {
  isOpen: boolean;
  /** Why the accepted backup did not complete, until the user dismisses it. */
  failureMessage: string | null;
}

const initialState: BackupOfferState = { isOpen: false, failureMessage: null };

export const backupOfferSlice = createSlice({
  name: 'backupOffer',
  initialState,
  reducers: {
    offerOpened: () => ({ ...initialState, isOpen: true }),
    offerClosed: () => initialState,
    backupFailed: (_state, { payload }: PayloadAction<string>) => ({
      ...initialState,
      failureMessage: payload,
    }),
  },
});

export const { offerOpened, offerClosed, backupFailed } =
  backupOfferSlice.actions;
