import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Database } from '../services/database/database';
import type { Services } from '../services/services';
import { messageOf } from '../utils/errors';

export interface StoreExtra {
  db: Database;
  services: Services;
}

type Read = (db: Database) => Promise<unknown>;

const readDatabase: BaseQueryFn<Read, unknown, string> = async (read, { extra }) => {
  try {
    return { data: await read((extra as StoreExtra).db) };
  } catch (cause) {
    return { error: messageOf(cause) };
  }
};

/** Every read of the database that a screen shows. Each file in `queries/` adds its endpoints. */
export const dataApi = createApi({
  reducerPath: 'data',
  baseQuery: readDatabase,
  tagTypes: ['database'],
  endpoints: () => ({}),
});

/** Has everything on the screens read again. */
export const databaseOutdated = (): UnknownAction => dataApi.util.invalidateTags(['database']);

/** Makes an endpoint of a repository's function. It is read again after any write. */
export function reading<Result, Arg = void>(
  read: (db: Database, arg: Arg) => Promise<Result>,
): { query(arg: Arg): Read; transformResponse(data: unknown): Result; providesTags: ['database'] } {
  return {
    query: arg => db => read(db, arg),
    transformResponse: data => data as Result,
    providesTags: ['database'],
  };
}
