import { createContext, useContext } from 'react';
import type { Database } from '../services/database/database';

export const DatabaseContext = createContext<Database | null>(null);

export const useDatabase = (): Database => useContext(DatabaseContext)!;
