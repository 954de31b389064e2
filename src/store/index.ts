import {
  combineSlices,
  configureStore,
  createAction,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { readSettings, settingStatement } from '../services/database/settings';
import { messageOf } from '../utils/errors';
import { toast } from '../utils/toast';
import { dataApi, databaseOutdated, type StoreExtra } from './dataApi';
import { activeSubjectSlice } from './slices/activeSubject';
import { maskSlice } from './slices/mask';
import { practiceSlice } from './slices/practice';
import { preferencesSlice } from './slices/preferences';
import { viewSlice } from './slices/view';

/** Each is kept as one row of the settings table. */
const SLICES = [activeSubjectSlice, maskSlice, practiceSlice, preferencesSlice, viewSlice] as const;

const combined = combineSlices(dataApi, ...SLICES);

export type RootState = ReturnType<typeof combined>;
export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  StoreExtra,
  UnknownAction
>;

export const settingsRead = createAction<Record<string, object>>('settingsRead');

function reducer(before: RootState | undefined, action: UnknownAction): RootState {
  const state = combined(before, action);
  if (!settingsRead.match(action)) {
    return state;
  }
  const slices = SLICES.map(({ name }) => [name, { ...state[name], ...action.payload[name] }]);
  return { ...state, ...Object.fromEntries(slices) };
}

function keepSettings(store: AppStore, { db }: StoreExtra): void {
  let seen = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (SLICES.some(({ name }) => state[name] !== seen[name])) {
      seen = state;
      // All of them, so that one write makes up for any that failed.
      db.writeQuietly(SLICES.map(({ name }) => settingStatement(name, state[name]))).catch(cause =>
        toast.warning(`Settings not saved. ${messageOf(cause)}`),
      );
    }
  });
}

export async function openStore(extra: StoreExtra): Promise<AppStore> {
  const store = configureStore({
    reducer,
    middleware: defaults =>
      // Both checks walk every cached row on every action, which stalls a full clinic in development.
      defaults({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(dataApi.middleware),
  });
  store.dispatch(settingsRead(await readSettings(extra.db)));
  extra.db.onChange(() => store.dispatch(databaseOutdated()));
  keepSettings(store, extra);
  return store;
}
