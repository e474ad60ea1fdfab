import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Connections: undefined;
  Transfers: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `profileId` names a saved profile to edit, or a quick connection's session to save. */
  ProfileEditor: { profileId: string } | undefined;
  ImportConfig: undefined;
  InstallKey: { profileId: string };
  Workspace: { sessionId: string };
  FileViewer: { sessionId: string; side: 'local' | 'remote'; path: string };
  /** The Transfers screen, pushed over the Workspace. */
  TransferQueue: undefined;
  Keys: undefined;
  KeyDetails: { keyId: string };
  AddKey: undefined;
  KnownHosts: undefined;
  AuthorisedDirectories: undefined;
  About: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads the routes from this interface.
    interface RootParamList extends RootStackParams {}
  }
}
