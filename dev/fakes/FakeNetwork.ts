import type { SshProfile } from '../../src/lib/ssh/SshTransport';
import { FakeServer } from './FakeServer';
import { FakeSshTransport } from './FakeSshTransport';

/** Fake servers by host name. Any other host fails with DNS. */
export class FakeNetwork {
  readonly servers = new Map<string, FakeServer>();

  addServer(host: string, username?: string): FakeServer {
    const server = new FakeServer(username);
    this.servers.set(host, server);
    return server;
  }

  createTransport(profile: SshProfile): FakeSshTransport {
    return new FakeSshTransport(this.getServer(profile), (hop) => this.getServer(hop));
  }

  private getServer({ host }: SshProfile): FakeServer {
    return this.servers.get(host.toLowerCase()) ?? Object.assign(new FakeServer(), { failure: 'DNS' });
  }
}
