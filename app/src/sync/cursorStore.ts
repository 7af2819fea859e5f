import type { KeyValueStore } from '@services/keyValueStore';

interface Place {
  cursor?: string;
  syncedAt?: number;
}

export interface CursorStore {
  read(): Promise<Place>;
  save(place: Place): Promise<void>;
  clear(): Promise<void>;
}

/** Keyed by the database's own id: a cursor that outlived its database would hide older records. */
export function createCursorStore(settings: KeyValueStore, databaseId: string): CursorStore {
  const key = `cursor.${databaseId}`;
  return {
    read: async () => JSON.parse((await settings.get(key)) ?? '{}'),
    save: (place) => settings.set(key, JSON.stringify(place)),
    clear: () => settings.remove(key),
  };
}
