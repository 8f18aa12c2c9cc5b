import { getServices } from '../services/registry';
import { formatLocalDate } from '../utils/dates';
import { formatMealsCsv, formatWeightsCsv } from '../utils/exportFormats';
import { getProfile, useAccountStore } from './accountStore';
import { readMeals } from './mealQueries';
import { readWeights } from './weightStore';

const CSV = { extension: 'csv', mimeType: 'text/csv' } as const;
const JSON_FILE = { extension: 'json', mimeType: 'application/json' } as const;

async function formatAccountJson(): Promise<string> {
  const account = {
    exportedAt: new Date().toISOString(),
    profile: getProfile(),
    guides: useAccountStore.getState().guides,
    meals: await readMeals({}),
    weights: await readWeights(),
  };
  return JSON.stringify(account, null, 2);
}

const EXPORTS = {
  meals: { ...CSV, createContent: async () => formatMealsCsv(await readMeals({})) },
  weights: { ...CSV, createContent: async () => formatWeightsCsv((await readWeights()).reverse()) },
  everything: { ...JSON_FILE, createContent: formatAccountJson },
};

export type ExportKind = keyof typeof EXPORTS;

/** Opens the share sheet with the device's data, unsent changes included. Works offline. */
export async function shareExport(kind: ExportKind): Promise<void> {
  const { extension, mimeType, createContent } = EXPORTS[kind];
  await getServices().sharing.share({
    name: `forkful-${kind}-${formatLocalDate(new Date())}.${extension}`,
    mimeType,
    content: await createContent(),
  });
}
