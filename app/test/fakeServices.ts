import type { Database as SqlJs } from 'sql.js';
import type { Databases } from '@services/database';
import type { DateTimePickerProps } from '@services/dateTimePicker';
import type { DeviceServices } from '@services/deviceServices';
import { WORKBOOK_TYPE, type SharedFile } from '@services/documents';
import type { Keystore } from '@services/keystore';
import { FakeBackButton } from './fakeBackButton';
import { FakeBackground } from './fakeBackground';
import { FakeConnectivity } from './fakeConnectivity';
import { FakeDisplay } from './fakeDisplay';
import { FakeFeedback } from './fakeFeedback';
import { FakeReminders } from './fakeReminders';
import { FakeUncaughtErrors } from './fakeUncaughtErrors';
import { sqlJsDatabase } from './sqlJsDatabase';

function memoryStore(): Keystore & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    async set(key, value) {
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
    clear: async () => values.clear(),
  };
}

function memoryDatabases(newSqlite: () => SqlJs): Databases & { files: Map<string, SqlJs> } {
  const files = new Map<string, SqlJs>();
  return {
    files,
    async open(name) {
      const sqlite = files.get(name) ?? newSqlite();
      files.set(name, sqlite);
      return sqlJsDatabase(sqlite);
    },
    list: async () => [...files.keys()],
    async rename(name, newName) {
      files.set(newName, files.get(name)!);
      files.delete(name);
    },
    async remove(name) {
      files.get(name)?.close();
      files.delete(name);
    },
  };
}

/** A phone's services in memory, with what a test needs to look inside them. */
export function fakeServices(apiUrl: string, now: () => number, newSqlite: () => SqlJs) {
  const cache = new Map<string, string>();
  const shared: string[] = [];
  const picker: { shown?: DateTimePickerProps } = {};

  async function write(path: string, content: string, mimeType: SharedFile['mimeType']) {
    cache.set(path, content);
    return { path, mimeType };
  }
  async function share(content = '') {
    shared.push(content);
  }

  const services = {
    apiUrl,
    now,
    uptime: now,
    databases: memoryDatabases(newSqlite),
    keystore: memoryStore(),
    settings: memoryStore(),
    connectivity: new FakeConnectivity(),
    reminders: new FakeReminders(),
    background: new FakeBackground(),
    pdf: { print: (name, html) => write(`${name}.pdf`, html, 'application/pdf') },
    files: {
      writeJson: (name, json) => write(`${name}.json`, json, 'application/json'),
      writeCsv: (name, csv) => write(`${name}.csv`, csv, 'text/csv'),
      writeWorkbook: (name, bytes) =>
        write(`${name}.xlsx`, new Uint8Array(bytes).join(), WORKBOOK_TYPE),
      clear: async () => cache.clear(),
    },
    sharing: { shareFile: ({ path }) => share(cache.get(path)), shareText: share },
    backButton: new FakeBackButton(),
    display: new FakeDisplay(),
    feedback: new FakeFeedback(),
    uncaughtErrors: new FakeUncaughtErrors(),
    DateTimePicker(props: DateTimePickerProps) {
      picker.shown = props;
      return null;
    },
  } satisfies DeviceServices;
  return { ...services, cache, shared, picker };
}
