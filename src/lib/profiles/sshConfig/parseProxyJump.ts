export interface JumpHop {
  /** An alias or a host name. An IPv6 address has no brackets. */
  name: string;
  username?: string;
  port?: number;
}

const HOP = /^(?:ssh:\/\/)?(?:(.+)@)?(?:\[([^\]]+)\]|([^\s:@/[\]]+))(?::([^:/]+))?\/?$/;

/** Returns null unless `text` is a port number or the service name `ssh`. */
export function parseConfigPort(text: string): number | null {
  if (text === 'ssh') return 22;
  const port = /^\+?\d+$/.test(text) ? Number(text) : 0;
  return port >= 1 && port <= 65_535 ? port : null;
}

function parseHop(text: string): JumpHop | null {
  const [, username, address, hostName, portText] = HOP.exec(text) ?? [];
  const name = address ?? hostName;
  const port = portText === undefined ? undefined : parseConfigPort(portText);
  return name === undefined || port === null ? null : { name, username, port };
}

/** Returns the hops of a ProxyJump value in connection order, or null if it is malformed. */
export function parseProxyJump(value: string): JumpHop[] | null {
  const hops = value.split(',').map(parseHop);
  return hops.every((hop) => hop !== null) ? hops : null;
}
