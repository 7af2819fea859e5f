import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { findApiUrl } from './apiUrl';
import type { DeviceServices } from './deviceServices';
import { IosDateTimePicker } from './IosDateTimePicker';
import { phoneBackButton } from './phoneBackButton';
import { createPhoneConnectivity } from './phoneConnectivity';
import { phoneDatabases } from './phoneDatabases';
import { phoneFiles } from './phoneFiles';
import { phoneKeystore } from './phoneKeystore';
import { phonePdf } from './phonePdf';
import { phoneReminders } from './phoneReminders';
import { phoneSettings } from './phoneSettings';
import { phoneSharing } from './phoneSharing';

const apiUrl = findApiUrl();

export const phoneServices: DeviceServices = {
  apiUrl,
  now: Date.now,
  databases: phoneDatabases,
  keystore: phoneKeystore,
  settings: phoneSettings,
  connectivity: createPhoneConnectivity(apiUrl),
  reminders: phoneReminders,
  pdf: phonePdf,
  files: phoneFiles,
  sharing: phoneSharing,
  backButton: phoneBackButton,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
};
