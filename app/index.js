// First, because Hermes has no `crypto` and every record's id needs it.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { phoneServices } from './phoneServices';
import { collectReminderTaps } from '@services/reminderTaps';
import { App } from './App';
import { name } from './app.json';

function Root() {
  return <App services={phoneServices} />;
}

collectReminderTaps();
AppRegistry.registerComponent(name, () => Root);
