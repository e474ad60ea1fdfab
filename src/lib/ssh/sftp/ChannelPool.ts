import pLimit from 'p-limit';

import { ConnError } from '../../errors';
import { createConnError } from '../connectionErrors';
import { isChannelRefusal } from '../openSessionChannel';
import type { SshConnection } from '../SshConnection';
import { openSftpChannel, type SftpChannel } from './SftpChannel';

/** With the main channel, this fills OpenSSH's default MaxSessions of 10. A shell displaces one. */
const MAX_STRIPE_COUNT = 9;
/** Half of OpenSSH's 2 MiB window, which leaves each channel room for a queueing delay. */
const BYTES_PER_STRIPE = 1024 * 1024;
/** At this round trip one channel moves 200 MB/s, so a nearer server needs no stripe. */
const ROUND_TRIP_MS_PER_STRIPE = 5;
const MIN_STRIPED_BYTES = 128 * 1024;
const STRIPE_IDLE_TIMEOUT_MS = 15_000;
/** A server frees the session of a closed channel only after its process has exited. */
const REFUSAL_RETRY_DELAY_MS = 300;

export interface StripeSlot {
  /** Resolves with null if the server refused the channel. */
  opening: Promise<SftpChannel | null>;
  /** Set once the channel is open. */
  channel: SftpChannel | null;
}

const UNUSABLE_SLOT: StripeSlot = { opening: Promise.resolve(null), channel: null };

function isStartError(error: unknown): error is ConnError {
  return error instanceof ConnError && error.code === 'PROTOCOL';
}

/**
 * Shares the server's session limit. The main SFTP channel serves browsing and every open file.
 * Stripe channels only add flow-control window to large uploads, so they can be closed at any time.
 */
export class ChannelPool {
  readonly connection: SshConnection;
  private readonly runSerially = pLimit(1);
  private mainChannel: SftpChannel | null = null;
  private mainChannelOpening: Promise<SftpChannel> | null = null;
  /** A permanent reason why SFTP cannot start. ssh2 leaks a channel on each such attempt. */
  private startError: ConnError | null = null;
  private stripeSlots: StripeSlot[] = [];
  private nextStripeIndex = 0;
  private openFileCount = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(connection: SshConnection) {
    this.connection = connection;
    connection.addCloseListener(() => clearTimeout(this.idleTimer));
  }

  /** Runs `operation` on the main channel, which is opened if necessary. */
  async useMainChannel<T>(operation: (channel: SftpChannel) => Promise<T>): Promise<T> {
    const channel = this.mainChannel?.isAvailable ? this.mainChannel : await this.openMainChannel();
    channel.retain();
    try {
      return await operation(channel);
    } finally {
      channel.release();
    }
  }

  /** Counts an open file, during whose life the main channel is not given up. Returns its release function. */
  registerOpenFile(): () => void {
    this.openFileCount += 1;
    return () => {
      this.openFileCount -= 1;
      if (this.openFileCount === 0 && this.stripeSlots.length > 0) this.restartIdleTimer();
    };
  }

  /**
   * Returns the stripe channels for an upload of `byteCount` bytes, in round-robin order. Only OpenSSH
   * is striped, because servers on object storage do not support several handles on one file.
   */
  getStripeSlots(byteCount: number, budgetLimit: number): StripeSlot[] {
    if (!this.connection.isOpenSsh || byteCount < MIN_STRIPED_BYTES) return [];
    // On a link that one channel cannot fill, many smaller files at once need stripes as well.
    const minCount = budgetLimit > BYTES_PER_STRIPE ? 1 : 0;
    const roundTripMs = this.mainChannel?.minRoundTripMs ?? Infinity;
    const count = Math.min(
      Math.max(Math.floor(byteCount / BYTES_PER_STRIPE), minCount),
      Math.floor(roundTripMs / ROUND_TRIP_MS_PER_STRIPE),
      MAX_STRIPE_COUNT,
    );
    if (count > 0) this.restartIdleTimer();
    return Array.from({ length: count }, () => {
      const index = this.nextStripeIndex;
      this.nextStripeIndex = (index + 1) % MAX_STRIPE_COUNT;
      return (this.stripeSlots[index] ??= this.openStripeSlot());
    });
  }

  /** Runs `open`. While the server refuses the channel, gives up an SFTP channel and runs it again. */
  openWithPriority<T>(open: () => Promise<T>): Promise<T> {
    return this.runSerially(async () => {
      let hasWaited = false;
      for (;;) {
        try {
          return await open();
        } catch (error) {
          if (!isChannelRefusal(error)) throw error;
          if ((await this.closeOneStripeChannel()) || (await this.closeUnusedMainChannel())) continue;
          if (hasWaited) throw error;
          hasWaited = true;
          await new Promise((resolve) => setTimeout(resolve, REFUSAL_RETRY_DELAY_MS));
        }
      }
    });
  }

  private openStripeSlot(): StripeSlot {
    const slot: StripeSlot = {
      opening: openSftpChannel(this.connection).then(
        (channel) => (slot.channel = channel),
        () => null,
      ),
      channel: null,
    };
    return slot;
  }

  private openMainChannel(): Promise<SftpChannel> {
    this.mainChannelOpening ??= this.openWithPriority(async () => {
      if (this.startError && this.connection.isOpen) throw this.startError;
      this.mainChannel = await openSftpChannel(this.connection).catch((error: unknown) => {
        // Dropbear closes a new channel if the process of another one exits at the same moment.
        if (!isStartError(error) || !this.connection.isDropbear) throw error;
        return openSftpChannel(this.connection);
      });
      return this.mainChannel;
    })
      .catch((error: unknown) => {
        if (isStartError(error)) this.startError = error;
        if (!isChannelRefusal(error)) throw error;
        const message = 'The server allows no more sessions — close the terminal to use files';
        throw createConnError('PROTOCOL', message, this.connection.profile, error.message);
      })
      .finally(() => (this.mainChannelOpening = null));
    return this.mainChannelOpening;
  }

  private async closeOneStripeChannel(): Promise<boolean> {
    // Filling the empty slots keeps a transfer from taking the session that is about to be freed.
    while (this.stripeSlots.length < MAX_STRIPE_COUNT) this.stripeSlots.push(UNUSABLE_SLOT);
    const channels = await Promise.all(this.stripeSlots.map((slot) => slot.opening));
    const channel = channels.find((candidate) => candidate?.isAvailable);
    await channel?.closeWhenIdle();
    return channel !== undefined;
  }

  private async closeUnusedMainChannel(): Promise<boolean> {
    if (!this.mainChannel?.isAvailable || this.openFileCount > 0) return false;
    await this.mainChannel.closeWhenIdle();
    return true;
  }

  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    if (!this.connection.isOpen) return;
    this.idleTimer = setTimeout(() => this.closeIdleStripeChannels(), STRIPE_IDLE_TIMEOUT_MS);
  }

  private closeIdleStripeChannels(): void {
    if (this.openFileCount > 0) return;
    for (const slot of this.stripeSlots) void slot.opening.then((channel) => channel?.closeWhenIdle());
    this.stripeSlots = [];
    this.nextStripeIndex = 0;
  }
}
