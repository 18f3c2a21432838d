import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this phone, which the account's other phones do not share. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { hasSoundEffects: true },
  reducers: {
    soundEffectsToggled(state, { payload: isOn }: PayloadAction<boolean>) {
      state.hasSoundEffects = isOn;
    },
  },
  selectors: { selectHasSoundEffects: state => state.hasSoundEffects },
});

export const { soundEffectsToggled } = preferencesSlice.actions;
export const { selectHasSoundEffects } = preferencesSlice.selectors;
