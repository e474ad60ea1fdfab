import type { Page } from 'playwright-core';

import type { StartOption } from '../startOptions';

/** One screenshot. Each file in scenes/ exports an array named `scenes`. */
export interface Scene {
  name: string;
  /** A main scene is captured at every viewport and with large text; any other only at 390x844. */
  isMain?: boolean;
  startOptions?: StartOption[];
  /** The scene provokes a render error, so console errors do not fail it. */
  isErrorExpected?: boolean;
  /** Drives the app from its first screen to the state to capture. */
  prepare?: (page: Page) => Promise<void>;
}
