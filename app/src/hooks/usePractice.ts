import { useStore } from 'zustand';
import { useAppContext } from '@context/AppContext';
import type { PracticeState } from '@store/createPracticeStore';

export function usePractice(): PracticeState {
  return useStore(useAppContext().practice);
}
