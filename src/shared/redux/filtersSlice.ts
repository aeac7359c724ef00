import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Period} from '../../../domain/dates';

interface FiltersState {
  /** Undefined selects the current month. */
  period?: Period;
  companyId?: string;
}

const initialState: FiltersState = {};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    periodSelected: (state, {payload}: PayloadAction<Period>) => {
      state.period = payload;
    },
    companySelected: (state, {payload}: PayloadAction<string | undefined>) => {
      state.companyId = payload;
    },
    filtersReset: () => initialState,
  },
  selectors: {
    selectPeriod: state => state.period,
    selectCompanyId: state => state.companyId,
  },
});

export const {periodSelected, companySelected, filtersReset} =
  filtersSlice.actions;
export const {selectPeriod, selectCompanyId} = filtersSlice.selectors;
