import { removeMember } from '@api/services/facilityApi';

/** Leaves out the error log and the clock, which hold nothing of a user's and are kept. */
export function storedOn({ services: { databases, keystore, settings } }) {
  return [...databases.files.keys(), ...keystore.values.keys(), ...settings.values.keys()].filter(
    (key) => key !== 'errorLog' && key !== 'clock',
  );
}

/** The bytes of the phone's database files, as text. */
export function filesOn({ services: { databases } }) {
  return [...databases.files.values()]
    .map((sqlite) => Buffer.from(sqlite.export()).toString())
    .join();
}

export async function signOutOffline(phone) {
  phone.link.signal = 'none';
  await phone.auth().signOut();
  phone.link.signal = 'good';
}

export const remove = (coordinator, userId) => removeMember(coordinator.session().client, userId);

export const endSessions = (api, userId) =>
  api.db.deleteFrom('sessions').where('userId', '=', userId).execute();
