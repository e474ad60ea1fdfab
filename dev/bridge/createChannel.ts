import { createBirpc } from 'birpc';

import { CancelledError, ConnError } from '../../src/lib/errors';
import { FileError } from '../../src/lib/files/FileError';
import { KeyError } from '../../src/lib/keys/KeyOperations';

const ERROR_CLASSES = { FileError, ConnError, CancelledError, KeyError, Error };
const BASE64_SLICE_SIZE = 0x8000;

type Callable = (...args: never[]) => unknown;

interface PeerFunctions {
  callFunction(functionId: number, args: unknown[]): unknown;
}

/** The values that JSON cannot represent. */
type TaggedValue =
  | { $type: 'undefined' }
  | { $type: 'bytes'; base64: string }
  | { $type: 'function'; functionId: number }
  | { $type: 'signal'; isAborted: boolean; subscribe: (listener: () => void) => void }
  | { $type: 'error'; className: keyof typeof ERROR_CLASSES; message: string; fields: object };

/** The part of WebSocket that the browser and `ws` share. */
export interface ChannelSocket {
  send(text: string): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: () => void): void;
}

function encodeBase64(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_SLICE_SIZE) {
    text += String.fromCharCode(...bytes.subarray(offset, offset + BASE64_SLICE_SIZE));
  }
  return btoa(text);
}

function getErrorClassName(error: Error): keyof typeof ERROR_CLASSES {
  const classNames = Object.keys(ERROR_CLASSES) as (keyof typeof ERROR_CLASSES)[];
  return classNames.find((className) => error instanceof ERROR_CLASSES[className]) ?? 'Error';
}

/**
 * Connects two ends over an open socket. Functions and AbortSignals cross by reference; bytes and
 * errors cross by value and keep their class. Returns a function that calls the peer's `getApi`.
 */
export function createChannel<PeerApi>(socket: ChannelSocket, getApi: () => unknown): () => Promise<PeerApi> {
  const localFunctions: Callable[] = [getApi];

  function encodeValue(value: unknown): unknown {
    if (value === undefined) return { $type: 'undefined' };
    if (typeof value === 'function') {
      return { $type: 'function', functionId: localFunctions.push(value as Callable) - 1 };
    }
    if (value === null || typeof value !== 'object') return value;
    if (value instanceof Uint8Array) return { $type: 'bytes', base64: encodeBase64(value) };
    if (value instanceof Error) {
      const fields = encodeValue({ ...value });
      return { $type: 'error', className: getErrorClassName(value), message: value.message, fields };
    }
    if (value instanceof AbortSignal) {
      const subscribe = (listener: () => void): void =>
        value.aborted ? listener() : value.addEventListener('abort', () => listener());
      return { $type: 'signal', isAborted: value.aborted, subscribe: encodeValue(subscribe) };
    }
    if (Array.isArray(value)) return value.map(encodeValue);
    return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, encodeValue(field)]));
  }

  function decodeValue(_key: string, value: TaggedValue | null): unknown {
    switch (value?.$type) {
      case 'undefined':
        return undefined;
      case 'bytes':
        return Uint8Array.from(atob(value.base64), (character) => character.charCodeAt(0));
      case 'function':
        return (...args: unknown[]) => callPeer(value.functionId, args);
      case 'signal': {
        const controller = new AbortController();
        if (value.isAborted) controller.abort();
        else value.subscribe(() => controller.abort());
        return controller.signal;
      }
      case 'error': {
        const error = Object.assign(new Error(value.message), value.fields);
        return Object.setPrototypeOf(error, ERROR_CLASSES[value.className].prototype);
      }
      default:
        return value;
    }
  }

  function callPeer(functionId: number, args: unknown[]): Promise<unknown> {
    const result = peer.callFunction(functionId, args);
    // The caller of a void callback does not handle the rejection that a closed socket causes.
    result.catch(() => {});
    return result;
  }

  const peer = createBirpc<PeerFunctions, PeerFunctions>(
    { callFunction: (functionId, args) => localFunctions[functionId]?.(...(args as never[])) },
    {
      post: (text) => socket.send(text),
      on: (listener) => socket.addEventListener('message', ({ data }) => listener(data)),
      serialize: (message) => JSON.stringify(encodeValue(message)),
      deserialize: (text) => JSON.parse(text, decodeValue),
      // A call may wait for the user to answer a prompt.
      timeout: -1,
    },
  );
  socket.addEventListener('close', () => peer.$close());
  return () => callPeer(0, []) as Promise<PeerApi>;
}
