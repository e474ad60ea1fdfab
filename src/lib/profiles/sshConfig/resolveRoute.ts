import { isIpv6Address } from '../profileRules';
import type { HostResolver, SshConfigEntry } from './createHostResolver';
import { type JumpHop, parseProxyJump } from './parseProxyJump';

/** A longer chain is taken for a loop, such as a `Host *` ProxyJump that also applies to the jump host. */
const MAX_HOP_COUNT = 10;

export interface RouteHop {
  name: string;
  /** As a profile stores it: an IPv6 address has brackets. */
  host: string;
  port: number;
  username: string | undefined;
  identityFile: string | undefined;
}

/** The server, then its jump host, then that host's jump host. */
export type Route = [RouteHop, ...RouteHop[]];

export interface ResolvedRoute {
  route: Route;
  /** Why the route cannot be imported, in the user's words. */
  problem?: string;
}

function createRouteHop({ alias, host, port, username, identityFiles }: SshConfigEntry): RouteHop {
  const identityFile = identityFiles.find((path) => path.toLowerCase() !== 'none');
  return { name: alias, host: isIpv6Address(host) ? `[${host}]` : host, port, username, identityFile };
}

function listJumpHops({ alias, host, port, username, proxyJump }: SshConfigEntry): JumpHop[] {
  const tokenValues: Record<string, string> = {
    '%%': '%',
    '%h': host,
    '%n': alias,
    '%p': `${port}`,
    '%r': username ?? '',
  };
  const expandTokens = (text: string): string =>
    text.replace(/%[%hnpr]/g, (token) => tokenValues[token] ?? token);
  return (parseProxyJump(proxyJump ?? '') ?? []).map((hop) => ({
    ...hop,
    name: expandTokens(hop.name),
    username: expandTokens(hop.username ?? '') || undefined,
  }));
}

/** Follows ProxyJump as ssh does: of the hops in a list, only the first uses its own ProxyJump. */
export function resolveRoute(entry: SshConfigEntry, resolveHost: HostResolver): ResolvedRoute {
  const route: Route = [createRouteHop(entry)];
  let pendingHops = listJumpHops(entry);
  for (let hop = pendingHops.pop(); hop; hop = pendingHops.pop()) {
    if (route.length > MAX_HOP_COUNT) return { route: [route[0]], problem: 'Its jump hosts form a loop' };
    const configuredEntry = resolveHost(hop.name)?.entry;
    if (!configuredEntry) return { route, problem: `Jump host ${hop.name} is not valid` };
    const { port = configuredEntry.port, username = configuredEntry.username } = hop;
    const hopEntry = { ...configuredEntry, port, username };
    route.push(createRouteHop(hopEntry));
    if (pendingHops.length === 0) pendingHops = listJumpHops(hopEntry);
  }
  return { route };
}
