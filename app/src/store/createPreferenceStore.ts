import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@i18n/locale';
import type { KeyValueStore } from '@services/keyValueStore';
import type { Paper } from '@services/paperSizes';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  language: Language;
  theme: (typeof THEME_CHOICES)[number];
  remindersOn: boolean;
  paper: Paper;
  hasSetUpRinging: boolean;
}

export interface PreferenceState extends Preferences {
  load(): Promise<void>;
  change(changes: Partial<Preferences>): Promise<void>;
}

const KEY = 'preferences';

export function createPreferenceStore(settings: KeyValueStore): StoreApi<PreferenceState> {
  return createStore<PreferenceState>((set, get) => ({
    language: 'id',
    theme: 'system',
    remindersOn: true,
    paper: 'A4',
    hasSetUpRinging: false,
    async load() {
      set(JSON.parse((await settings.get(KEY)) ?? '{}'));
    },
    change(changes) {
      set(changes);
      return settings.set(KEY, JSON.stringify(get()));
    },
  }));
}
