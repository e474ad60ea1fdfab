import { z } from 'zod';

import { MAX_KEEP_ALIVE_SEC, MAX_NAME_LENGTH, type ProfileDraft } from '../storage/records';

const HOST_NAME_LABEL = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/i;
const MAX_HOST_NAME_LENGTH = 253;
const ipv4Schema = z.ipv4();
const ipv6Schema = z.ipv6();

/** Returns whether `text` is an IPv6 address, with an optional `%zone` and without brackets. */
export function isIpv6Address(text: string): boolean {
  return ipv6Schema.safeParse(text.replace(/%[\w.-]+$/, '')).success;
}

function isValidHost(host: string): boolean {
  if (host.startsWith('[') && host.endsWith(']')) return isIpv6Address(host.slice(1, -1));
  if (/^[\d.]+$/.test(host)) return ipv4Schema.safeParse(host).success;
  const labels = host.replace(/\.$/, '').split('.');
  return host.length <= MAX_HOST_NAME_LENGTH && labels.every((label) => HOST_NAME_LABEL.test(label));
}

function createIntegerTextSchema(min: number, max: number, message: string): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

export const hostSchema = z
  .string()
  .trim()
  .min(1, 'Enter a host name or IP address')
  .refine((host) => !isIpv6Address(host), 'Put an IPv6 address in brackets, like [2001:db8::1]')
  .refine(isValidHost, 'Use a host name, an IPv4 address or a bracketed IPv6 address');

export const usernameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a username')
  .regex(/^[^\0-\x1f\x7f]*$/, 'A username cannot contain control characters');

export const portTextSchema = createIntegerTextSchema(1, 65535, 'Port must be between 1 and 65535');

export const keepAliveTextSchema = createIntegerTextSchema(
  0,
  MAX_KEEP_ALIVE_SEC,
  `Keep-alive must be between 0 and ${MAX_KEEP_ALIVE_SEC} seconds`,
);

/** Returns the form in which profile names are compared. */
export function normalizeName(name: string): string {
  return name.normalize().toLowerCase();
}

/** Returns `name`, shortened to the limit, or "name 2", "name 3"… if `normalizedNames` has it. */
export function createUniqueName(name: string, normalizedNames: ReadonlySet<string>): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` ${copyNumber}`;
    const candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!normalizedNames.has(normalizeName(candidate))) return candidate;
  }
}

export function collectNormalizedNames(profiles: Pick<ProfileDraft, 'name'>[]): Set<string> {
  return new Set(profiles.map(({ name }) => normalizeName(name)));
}
