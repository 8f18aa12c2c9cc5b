import { useLocales } from 'expo-localization';
import { useProfile } from '../../store/accountStore';
import type { HeightUnit, WeightUnit } from '../../utils/units';

/** The account's units; until the user chooses, those of the device's locale. */
export function useUnits(): { weightUnit: WeightUnit; heightUnit: HeightUnit } {
  const profile = useProfile();
  const [{ measurementSystem, regionCode }] = useLocales();
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    weightUnit: profile.weightUnit ?? (isImperial ? 'lb' : 'kg'),
    heightUnit: profile.heightUnit ?? (isImperial ? 'ft' : 'cm'),
  };
}
