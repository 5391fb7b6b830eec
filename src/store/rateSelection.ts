import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OfficeCurrency } from '@/services/generated';
import type { RateSide } from '@/services/officeRates';
import { parseDecimalInput } from '@/utils/decimal';

interface RateSelection {
  currency: OfficeCurrency;
  side: RateSide;
  /** As typed, so it may be empty or invalid. */
  amountText: string;
}

const initialState: RateSelection = { currency: 'USD', side: 'sell', amountText: '' };

export const rateSelectionSlice = createSlice({
  name: 'rateSelection',
  initialState,
  reducers: {
    rateSelectionChanged(state, action: PayloadAction<Partial<RateSelection>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectCurrency: (state) => state.currency,
    selectRateSide: (state) => state.side,
    selectAmountText: (state) => state.amountText,
    selectAmount: (state) => parseDecimalInput(state.amountText),
  },
});

export const { rateSelectionChanged } = rateSelectionSlice.actions;
export const { selectCurrency, selectRateSide, selectAmountText, selectAmount } =
  rateSelectionSlice.selectors;
