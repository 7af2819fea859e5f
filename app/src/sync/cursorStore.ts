import type { KeyValueStore } from '@services/keyValueStore';

interface SavedCursor {
  cursor?: string;
  syncedAt?: number;
}

export interface CursorStore {
  read(): Promise<SavedCursor>;
  save(saved: SavedCursor): Promise<void>;
  clear(): Promise<void>;
}

/** Keyed by the database's own id: a cursor that outlived its database would hide older records. */
export function createCursorStore(settings: KeyValueStore, databaseId: string): CursorStore {
  const key = `cursor.${databaseId}`;
  return {
    read: async () => JSON.parse((await settings.get(key)) ?? '{}'),
    save: (saved) => settings.set(key, JSON.stringify(saved)),
    clear: () => settings.remove(key),
  };
}
