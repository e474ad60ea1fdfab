import type { SshTransport } from '../../../src/lib/ssh/SshTransport';

type Resource = { stop(): Promise<void> } | Pick<SshTransport, 'disconnect'>;

/**
 * Returns a function that registers a server, proxy or transport and returns it. `afterEach` releases
 * what was registered, in reverse order.
 */
export function registerCleanups(
  afterEach: (hook: () => Promise<void>) => void,
): <T extends Resource>(resource: T) => T {
  const resources: Resource[] = [];
  afterEach(async () => {
    for (const resource of resources.splice(0).reverse()) {
      if ('stop' in resource) await resource.stop();
      else resource.disconnect();
    }
  });
  return (resource) => {
    resources.push(resource);
    return resource;
  };
}
