import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export function playSaveHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}
