import { useMemo, useState } from 'react';
import { useToday } from '../../../store/todayStore';
import { useWeights, type LocalWeight } from '../../../store/weightStore';
import { useUnits } from '../../hooks/useUnits';
import {
  buildChartModel,
  getDefaultRange,
  getQueryRange,
  type ChartModel,
  type ChartRange,
} from './chartModel';

export interface Chart {
  range: ChartRange;
  selectRange: (range: ChartRange) => void;
  /** Undefined until it is read; null for a range without entries. */
  model: ChartModel | null | undefined;
  isError: boolean;
}

/** While `newestEntries` is still empty, it already reads the last month, the usual default. */
export function useChart(newestEntries: LocalWeight[]): Chart {
  const today = useToday();
  const unit = useUnits().weightUnit;
  const [selectedRange, selectRange] = useState<ChartRange | null>(null);
  const range = selectedRange ?? getDefaultRange(newestEntries, today);
  const { data: entries, isError } = useWeights(getQueryRange(range, today));
  const model = useMemo(
    () => entries && buildChartModel(entries, range, today, unit),
    [entries, range, today, unit],
  );
  return { range, selectRange, model, isError };
}
