import '@/polyfills';

import { v4 as createUuid } from 'uuid';

import * as crypto from '@/polyfills/node/crypto';
import { createTransport, keyOperations } from '@/services/device/sshEngine';

const engine = {
  createTransport,
  keyOperations,
  createUuid,
  crypto,
  Buffer,
};

export type PhoneEngine = typeof engine;

Object.assign(globalThis, { engine });
