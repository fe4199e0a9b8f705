import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { openExpoSqlite } from '@/platform/native/openExpoSqlite';
import { createServices, type AppServices } from '@/services/createServices';

import { App } from '../App';
import { addBrowserActions } from './fakes/addBrowserActions';
import { createFakePlatform } from './fakes/createFakePlatform';
import { createSvgMap } from './map/SvgMap';
import { FaultSwitch } from './memoryServer/FaultSwitch';
import { Simulator } from './simulator/Simulator';
import { SimulatorClock } from './simulator/SimulatorClock';
import { SimulatorPanel } from './simulator/SimulatorPanel';
import { readPreviewConfig } from './stack/previewConfig';

declare global {
  /**
   * The global `fairmile` exposes `services` and `simulator` to end-to-end tests and the browser
   * console.
   */
  var fairmile: { services: AppServices; simulator: Simulator };
}

const config = readPreviewConfig();
const faults = new FaultSwitch();
const platform = createFakePlatform({
  clock: new SimulatorClock(localStorage),
  openSqlite: openExpoSqlite,
  storage: localStorage,
  locale: navigator.language,
  startPosition: config.startPosition,
});
const services = createServices(
  { ...addBrowserActions(platform), MapView: createSvgMap(config.basemapUrl) },
  { apiUrl: config.apiUrl, httpAdapter: faults.wrapAdapter(getAdapter('xhr')) },
);
const simulator = new Simulator({ platform, services, faults, config });
globalThis.fairmile = { services, simulator };

function Preview(): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={config.safeAreaInsets}>
        <App services={services} fontScale={config.fontScale} />
      </SafeAreaInsetsContext>
      {config.isPanelVisible && <SimulatorPanel simulator={simulator} />}
    </SafeAreaProvider>
  );
}

registerRootComponent(Preview);
