import { useRoute, type Route } from '@react-navigation/native';
import type { Routes } from '@navigation/routes';

/** The case whose chart stands beside the list, on a tablet. */
export function useSelectedCaseId(): string | undefined {
  return useRoute<Route<string, Routes['Partograph'] | undefined>>().params?.caseId;
}
