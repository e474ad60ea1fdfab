import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { collectNormalizedNames, createUniqueName } from '@/lib/profiles/profileRules';
import type { SecretStore } from '@/lib/storage/KeyValueStore';
import { type ConnectionProfile, connectionProfileSchema, type ProfileDraft } from '@/lib/storage/records';
import { serializeSavedPassword } from '@/lib/storage/savedPasswords';
import { profileTable } from '@/lib/storage/tables';

import type { StorageStore } from './storageStore';

export interface ProfileState {
  profiles: ConnectionProfile[];
  /** The profiles whose saved password a server refused since the app started. It is not sent again. */
  refusedPasswordIds: string[];
  load(): Promise<void>;
  getProfile(profileId: string): ConnectionProfile | undefined;
  /** Adds each draft, or replaces the profile with its id. Resolves with whether the write succeeded. */
  saveProfiles(drafts: ProfileDraft[]): Promise<boolean>;
  /** The copy has no saved password. */
  duplicateProfile(profile: ProfileDraft): ProfileDraft;
  /** Rejects, and keeps the profile, if its saved password cannot be deleted. */
  deleteProfile(profileId: string): Promise<void>;
  markUsed(profileId: string): void;
  /** Saves `password` for the profile's current account. Resolves with false if secure storage refuses. */
  rememberPassword(profileId: string, password: string): Promise<boolean>;
  forgetPassword(profileId: string): Promise<void>;
  markPasswordRefused(profileId: string): void;
}

export type ProfileStore = StoreApi<ProfileState>;

export function createProfileStore(storage: StorageStore, secretStore: SecretStore): ProfileStore {
  const table = storage.getState().openTable(profileTable);

  return createStore<ProfileState>((set, get) => {
    function commitProfiles(profiles: ConnectionProfile[]): Promise<boolean> {
      set({ profiles });
      return table.save(profiles);
    }

    function patchProfile(profileId: string, changes: Partial<ConnectionProfile>): Promise<boolean> {
      return commitProfiles(
        get().profiles.map((profile) => (profile.id === profileId ? { ...profile, ...changes } : profile)),
      );
    }

    return {
      profiles: [],
      refusedPasswordIds: [],

      async load(): Promise<void> {
        set({ profiles: await table.load() });
      },

      getProfile: (profileId) => get().profiles.find(({ id }) => id === profileId),

      saveProfiles(drafts: ProfileDraft[]): Promise<boolean> {
        const now = Date.now();
        const profilesById = new Map(get().profiles.map((profile) => [profile.id, profile]));
        for (const draft of drafts) {
          const { createdAt = now, lastUsedAt, hasSavedPassword } = profilesById.get(draft.id) ?? {};
          const profile = { ...draft, createdAt, lastUsedAt, hasSavedPassword, updatedAt: now };
          // An invalid record would make the whole table unreadable at the next start.
          profilesById.set(draft.id, connectionProfileSchema.parse(profile));
        }
        return commitProfiles([...profilesById.values()]);
      },

      duplicateProfile(profile: ProfileDraft): ProfileDraft {
        const name = createUniqueName(`${profile.name} copy`, collectNormalizedNames(get().profiles));
        const copy = { ...profile, id: createUuid(), name };
        void get().saveProfiles([copy]);
        return copy;
      },

      async deleteProfile(profileId: string): Promise<void> {
        await secretStore.deleteSecret(profileId).catch((error: unknown) => {
          // The deletion is tried regardless, because the write of `hasSavedPassword` may have failed.
          if (get().getProfile(profileId)?.hasSavedPassword) throw error;
        });
        await commitProfiles(get().profiles.filter(({ id }) => id !== profileId));
      },

      markUsed(profileId: string): void {
        if (get().getProfile(profileId)) void patchProfile(profileId, { lastUsedAt: Date.now() });
      },

      async rememberPassword(profileId: string, password: string): Promise<boolean> {
        const profile = get().getProfile(profileId);
        if (!profile) return false;
        try {
          await secretStore.setSecret(profileId, serializeSavedPassword(profile, password));
        } catch {
          return false;
        }
        set({ refusedPasswordIds: get().refusedPasswordIds.filter((id) => id !== profileId) });
        await patchProfile(profileId, { hasSavedPassword: true });
        return true;
      },

      markPasswordRefused: (profileId) =>
        set({ refusedPasswordIds: [...get().refusedPasswordIds, profileId] }),

      async forgetPassword(profileId: string): Promise<void> {
        if (!get().getProfile(profileId)?.hasSavedPassword) return;
        await secretStore.deleteSecret(profileId);
        await patchProfile(profileId, { hasSavedPassword: false });
      },
    };
  });
}
