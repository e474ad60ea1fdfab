import { v4 as createUuid } from 'uuid';

import type { ProfileDraft } from '../../storage/records';
import { loadSshConfig } from '../parseSshConfig';
import {
  collectNormalizedNames,
  createUniqueName,
  hostSchema,
  normalizeName,
  usernameSchema,
} from '../profileRules';
import { type ResolvedRoute, resolveRoute, type Route, type RouteHop } from './resolveRoute';
import { SshConfigError } from './SshConfigError';

/** Android cannot read back a stored value over 2 MB, and a profile takes up to about 400 bytes. */
export const MAX_PROFILE_COUNT = 4_000;

export interface ImportCandidate extends ResolvedRoute {
  alias: string;
  /** The saved profile that reaches the same account by the same route, or else has the same name. */
  duplicate?: { profileName: string; isSameServer: boolean };
}

export interface ImportPlan {
  candidates: ImportCandidate[];
  skippedCount: number;
  warnings: string[];
}

export interface ImportDefaults {
  /** For each hop without a User, where ssh would use the local account name. */
  username: string;
  keepAliveSec: number;
  importedFrom: string;
}

type Endpoint = Pick<RouteHop, 'host' | 'port' | 'username'>;

function getRouteKey(hops: Endpoint[]): string {
  return JSON.stringify(hops.map(({ username, host, port }) => [username, host.toLowerCase(), port]));
}

function indexProfilesByRoute(profiles: ProfileDraft[]): Map<string, ProfileDraft> {
  const profilesById = new Map(profiles.map((profile) => [profile.id, profile]));
  const profilesByRoute = new Map<string, ProfileDraft>();
  for (const profile of profiles) {
    // A Set's iterator also visits the members that are added during the loop, and a cycle adds none.
    const chain = new Set([profile]);
    for (const { jumpProfileId = '' } of chain) chain.add(profilesById.get(jumpProfileId) ?? profile);
    const isComplete = [...chain].some(({ jumpProfileId }) => jumpProfileId === undefined);
    if (isComplete) profilesByRoute.set(getRouteKey([...chain]), profile);
  }
  return profilesByRoute;
}

function findInvalidValue(route: Route): string | undefined {
  for (const { host, username } of route) {
    if (!hostSchema.safeParse(host).success) return `“${host}” is not a valid host name`;
    if (username !== undefined && !usernameSchema.safeParse(username).success)
      return `“${username}” is not a valid username`;
  }
  return undefined;
}

export function isUsernameNeeded({ route }: ImportCandidate): boolean {
  return route.some(({ username }) => username === undefined);
}

/** Lists the hosts of the config `text` beside the saved `profiles`. Throws an SshConfigError. */
export function planImport(text: string, profiles: ProfileDraft[]): ImportPlan {
  const { config, resolveHost } = loadSshConfig(text);
  const profilesByRoute = indexProfilesByRoute(profiles);
  const profilesByName = new Map(profiles.map((profile) => [normalizeName(profile.name), profile]));

  const candidates = config.entries.map((entry): ImportCandidate => {
    const { route, problem = findInvalidValue(route) } = resolveRoute(entry, resolveHost);
    const sameServerProfile = profilesByRoute.get(getRouteKey(route));
    const profile = sameServerProfile ?? profilesByName.get(normalizeName(entry.alias));
    const duplicate = profile && { profileName: profile.name, isSameServer: profile === sameServerProfile };
    return { alias: entry.alias, route, problem, duplicate };
  });
  return { candidates, skippedCount: config.skippedCount, warnings: config.warnings };
}

/**
 * Returns one draft per candidate, followed by a draft for each jump host that is neither saved nor
 * among `candidates`. Throws if a draft would have an invalid host or username, or exceed MAX_PROFILE_COUNT.
 */
export function createImportDrafts(
  candidates: ImportCandidate[],
  profiles: ProfileDraft[],
  { username: defaultUsername, keepAliveSec, importedFrom }: ImportDefaults,
): ProfileDraft[] {
  const names = collectNormalizedNames(profiles);
  const profilesByRoute = indexProfilesByRoute(profiles);
  const jumpHopsByDraft = new Map<ProfileDraft, RouteHop[]>();

  function addDraft(hop: RouteHop, jumpHops: RouteHop[]): ProfileDraft {
    if (profiles.length + jumpHopsByDraft.size >= MAX_PROFILE_COUNT) {
      throw new SshConfigError('Twinport holds up to 4,000 connections. Select fewer hosts.');
    }
    const draft: ProfileDraft = {
      id: createUuid(),
      name: createUniqueName(hop.name, names),
      host: hostSchema.parse(hop.host),
      port: hop.port,
      username: usernameSchema.parse(hop.username),
      authMethod: 'password',
      neededKey: hop.identityFile,
      keepAliveSec,
      importedFrom,
    };
    names.add(normalizeName(draft.name));
    const routeKey = getRouteKey([hop, ...jumpHops]);
    if (!profilesByRoute.has(routeKey)) profilesByRoute.set(routeKey, draft);
    jumpHopsByDraft.set(draft, jumpHops);
    return draft;
  }

  const applyDefaults = (hop: RouteHop): RouteHop => ({
    ...hop,
    username: hop.username ?? defaultUsername.trim(),
  });
  for (const {
    route: [hop, ...jumpHops],
  } of candidates)
    addDraft(applyDefaults(hop), jumpHops.map(applyDefaults));

  // The loop also visits the drafts that it adds, which links each chain to its end.
  for (const [draft, jumpHops] of jumpHopsByDraft) {
    const [jumpHop, ...furtherHops] = jumpHops;
    if (!jumpHop) continue;
    draft.jumpProfileId = (profilesByRoute.get(getRouteKey(jumpHops)) ?? addDraft(jumpHop, furtherHops)).id;
  }
  return [...jumpHopsByDraft.keys()];
}
