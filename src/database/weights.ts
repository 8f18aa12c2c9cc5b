import type { WeightEntry } from '../api/types';
import { DatedTable } from './datedTable';

export const weightTable = new DatedTable<WeightEntry>('weights', (entry) => entry.date);
