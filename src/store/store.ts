import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { periodSlice } from './periodSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { snackbarSlice } from './snackbarSlice';

const reduceSlices = combineSlices(sessionSlice, periodSlice, snackbarSlice);

export type RootState = ReturnType<typeof reduceSlices>;
export type AppStore = EnhancedStore<RootState>;
export type AppDispatch = AppStore['dispatch'];

export function createStore(): AppStore {
  return configureStore({ reducer: reduceRootState });
}

/** The end of a session resets every slice, so nothing reaches the next one. */
function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return reduceSlices(sessionEnded.match(action) ? undefined : state, action);
}
