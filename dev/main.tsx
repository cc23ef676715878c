import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/components/App';
import { installDemoLibrary } from './demoLibraries';
import { emulateTouchWithMouse } from './emulateTouchWithMouse';
import { injectFaults } from './injectFaults';
import { PhoneFrame } from './PhoneFrame';
import { createBrowserServices } from './standIns/createBrowserServices';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const services = createBrowserServices();
  await installDemoLibrary(parameters.get('demo'), services.fileSystem);
  injectFaults(parameters, services);
  emulateTouchWithMouse();

  createRoot(document.getElementById('root') as HTMLElement).render(
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>,
  );
}

void startPreview();
