import { useAppearance } from '@context/AppearanceContext';

export function useTheme() {
  return useAppearance().theme;
}
