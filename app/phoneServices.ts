import { Platform } from 'react-native';
import { AndroidDateTimePicker } from '@components/dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from '@components/dateTimePicker/IosDateTimePicker';
import { findApiUrl } from '@services/apiUrl';
import type { DeviceServices } from '@services/deviceServices';
import { phoneBackButton } from '@services/phoneBackButton';
import { phoneBackground } from '@services/phoneBackground';
import { createPhoneConnectivity } from '@services/phoneConnectivity';
import { phoneDatabases } from '@services/phoneDatabases';
import { phoneDisplay } from '@services/phoneDisplay';
import { phoneFeedback } from '@services/phoneFeedback';
import { phoneFiles } from '@services/phoneFiles';
import { phoneKeystore } from '@services/phoneKeystore';
import { phonePdf } from '@services/phonePdf';
import { phoneReminders } from '@services/phoneReminders';
import { phoneSettings } from '@services/phoneSettings';
import { phoneSharing } from '@services/phoneSharing';
import { phoneUncaughtErrors } from '@services/phoneUncaughtErrors';
import NativeUptime from '@services/specs/NativeUptime';

const apiUrl = findApiUrl();

export const phoneServices: DeviceServices = {
  apiUrl,
  now: Date.now,
  uptime: () => NativeUptime.getMilliseconds(),
  databases: phoneDatabases,
  keystore: phoneKeystore,
  settings: phoneSettings,
  connectivity: createPhoneConnectivity(apiUrl),
  reminders: phoneReminders,
  background: phoneBackground,
  pdf: phonePdf,
  files: phoneFiles,
  sharing: phoneSharing,
  backButton: phoneBackButton,
  display: phoneDisplay,
  feedback: phoneFeedback,
  uncaughtErrors: phoneUncaughtErrors,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
};
