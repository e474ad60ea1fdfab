import { z } from 'zod';

import { AUTH_METHODS, type ConnectionProfile, MAX_NAME_LENGTH, type ProfileDraft } from '../storage/records';
import { listJumpCandidates } from './jumpChain';
import {
  collectNormalizedNames,
  createUniqueName,
  hostSchema,
  keepAliveTextSchema,
  normalizeName,
  portTextSchema,
  usernameSchema,
} from './profileRules';

/** What the editor's controls hold. An empty `keyId` or `jumpProfileId` means none. */
export interface ProfileFormValues {
  name: string;
  host: string;
  port: string;
  username: string;
  authMethod: ProfileDraft['authMethod'];
  password: string;
  shouldRememberPassword: boolean;
  keyId: string;
  defaultRemotePath: string;
  jumpProfileId: string;
  keepAliveSec: string;
}

export interface ProfileFormResult {
  draft: ProfileDraft;
  /** Undefined if the user typed none, or signs in with a key. */
  password: string | undefined;
  shouldRememberPassword: boolean;
}

export function createProfileFormValues(
  profile: ProfileDraft & Pick<ConnectionProfile, 'hasSavedPassword'>,
): ProfileFormValues {
  return {
    name: profile.name,
    host: profile.host,
    port: String(profile.port),
    username: profile.username,
    authMethod: profile.neededKey === undefined ? profile.authMethod : 'key',
    password: '',
    shouldRememberPassword: profile.hasSavedPassword ?? false,
    keyId: profile.keyId ?? '',
    defaultRemotePath: profile.defaultRemotePath ?? '',
    jumpProfileId: profile.jumpProfileId ?? '',
    keepAliveSec: String(profile.keepAliveSec),
  };
}

/** Returns the rules for editing `profile` among the saved `profiles`. An empty name becomes the host. */
export function createProfileFormSchema(
  profile: Pick<ProfileDraft, 'id' | 'importedFrom'>,
  profiles: ProfileDraft[],
): z.ZodType<ProfileFormResult, ProfileFormValues> {
  const otherNames = collectNormalizedNames(profiles.filter(({ id }) => id !== profile.id));
  const jumpIds = new Set(listJumpCandidates(profile.id, profiles).map(({ id }) => id));

  return z
    .object({
      name: z
        .string()
        .trim()
        .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
        .refine((name) => !otherNames.has(normalizeName(name)), 'Another connection has this name'),
      host: hostSchema,
      port: portTextSchema,
      username: usernameSchema,
      authMethod: z.enum(AUTH_METHODS),
      password: z.string(),
      shouldRememberPassword: z.boolean(),
      keyId: z.string(),
      defaultRemotePath: z.string().trim(),
      jumpProfileId: z
        .string()
        .refine((id) => id === '' || jumpIds.has(id), 'Choose another jump host, or None'),
      keepAliveSec: keepAliveTextSchema,
    })
    .refine(({ authMethod, keyId }) => authMethod === 'password' || keyId !== '', {
      path: ['keyId'],
      error: 'Choose a key',
    })
    .transform(({ password, shouldRememberPassword, ...fields }) => {
      const isPasswordLogin = fields.authMethod === 'password';
      const draft: ProfileDraft = {
        ...fields,
        id: profile.id,
        importedFrom: profile.importedFrom,
        name: fields.name || createUniqueName(fields.host, otherNames),
        keyId: isPasswordLogin ? undefined : fields.keyId,
        defaultRemotePath: fields.defaultRemotePath || undefined,
        jumpProfileId: fields.jumpProfileId || undefined,
      };
      return {
        draft,
        password: isPasswordLogin && password !== '' ? password : undefined,
        shouldRememberPassword: isPasswordLogin && shouldRememberPassword,
      };
    });
}
