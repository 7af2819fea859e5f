import { useLook } from '@context/LookContext';

export function useTheme() {
  return useLook().theme;
}
