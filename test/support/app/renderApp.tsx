import { act, configure, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/Services';

import { VIEWPORTS } from '../../../dev/browser/viewports';
import { captureAlerts } from './dialogs';
import { TestDevice } from './TestDevice';

export interface RenderOptions {
  /** Set it up before the call to start with stored records or files. Defaults to a fresh install. */
  device?: TestDevice;
  viewport?: keyof typeof VIEWPORTS;
  /** Replaces individual services. */
  services?: Partial<Services>;
}

configure({ asyncUtilTimeout: 15_000 });

let endRunningProcess: (() => void) | undefined;

afterEach(() => endRunningProcess?.());

export function setViewport(viewport: keyof typeof VIEWPORTS) {
  const size = { ...VIEWPORTS[viewport], scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Mounts the real App on the fakes, and waits for its first screen. */
export async function renderApp({
  device = new TestDevice(),
  viewport = 'phone',
  services,
}: RenderOptions = {}) {
  // The stores update on their own timers and promises, as on a phone, and not only inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const appProcess = device.startProcess();
  endRunningProcess = appProcess.endProcess;
  captureAlerts();
  setViewport(viewport);
  render(<App services={{ ...appProcess.services, ...services }} />);
  await screen.findAllByText('Connections');

  return {
    device,
    server: device.server,
    /** Kills the app, and starts it again on the same storage. */
    async restart(): Promise<void> {
      appProcess.endProcess();
      screen.unmount();
      await renderApp({ device, viewport, services });
    },
  };
}
