import type { FileSystem } from '../../../src/lib/files/FileSystem';

export interface Call {
  /** A FileSystem method, or a stream method such as `writeStream.close`. */
  method: string;
  path: string;
}

export type Interceptor = (call: Call, proceed: () => Promise<unknown>) => Promise<unknown>;

/** These release a stream and never reject, so no fault applies to them. */
const RELEASE_METHODS = ['readStream.close', 'writeStream.abort'];

function interceptMethods<T extends object>(target: T, intercept: Interceptor, stream?: Call): T {
  return new Proxy(target, {
    get(_target, property) {
      const member = Reflect.get(target, property);
      if (typeof member !== 'function') return member;
      return async (...args: unknown[]) => {
        const call = stream
          ? { method: `${stream.method}.${String(property)}`, path: stream.path }
          : { method: String(property), path: String(args[0]) };
        const proceed = async () => member.apply(target, args);
        const result = await (RELEASE_METHODS.includes(call.method) ? proceed() : intercept(call, proceed));
        return call.method.endsWith('Stream') ? interceptMethods(result as object, intercept, call) : result;
      };
    },
  });
}

/** Returns `fileSystem` with every call, and every call on its streams, routed through `intercept`. */
export function interceptFileSystem(fileSystem: FileSystem, intercept: Interceptor): FileSystem {
  return interceptMethods(fileSystem, intercept);
}

export function hangForever(): Promise<never> {
  return new Promise(() => {});
}
