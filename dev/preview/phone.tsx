import { createAppContext } from '@context/AppContext';
import { App } from '@lahira/app/App';
import { createRoot } from 'react-dom/client';
import { readBackendState } from './backend';
import './phone.css';
import { createStandIns } from './standIns/createStandIns';

const name = new URLSearchParams(location.search).get('name') ?? 'a';

readBackendState().then((backend) => {
  const { services, controls } = createStandIns(name, backend);
  window.phone = controls;
  createRoot(document.querySelector('#root')!).render(<App app={createAppContext(services)} />);
});
