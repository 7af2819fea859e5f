// First, because Hermes has no `crypto` and every record's id needs it.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createAppContext } from '@context/AppContext';
import { App } from './App';
import { name } from './app.json';
import { phoneServices } from './phoneServices';

// Made outside React, since the system also starts the app with no screen, to sync.
const app = createAppContext(phoneServices);

function Root() {
  return <App app={app} />;
}

AppRegistry.registerComponent(name, () => Root);
