import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { LargeTitleHeader } from '@/components/ui/Header';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useApp';
import type { ConflictPolicy } from '@/lib/storage/records';
import { formatCount, formatInteger } from '@/lib/text/format';

import { APP_VERSION } from './appVersion';
import { ConcurrencyRow } from './ConcurrencyRow';
import { FontSizeSheet } from './FontSizeSheet';

const CONFLICT_OPTIONS: Option<ConflictPolicy>[] = [
  { value: 'ask', label: 'Ask', description: 'Decide each time' },
  { value: 'overwrite', label: 'Overwrite', description: 'Replace the file that is there' },
  { value: 'skip', label: 'Skip', description: 'Keep the file that is there' },
  { value: 'rename', label: 'Rename', description: 'Keep both, and add (1) to the new name' },
];

function formatKeepAlive(seconds: number): string {
  return seconds === 0 ? 'Off' : `${seconds} s`;
}

const KEEP_ALIVE_OPTIONS = [0, 15, 30, 60, 120, 300, 600].map((value) => ({
  value,
  label: formatKeepAlive(value),
}));

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const keyCount = useAppStore('keys', (state) => state.keys.length);
  const knownHostCount = useAppStore('knownHosts', (state) => state.knownHosts.length);
  const directoryCount = useAppStore('directories', (state) => state.directories.length);
  const lostDirectoryCount = useAppStore('directories', (state) => state.lostDirectoryIds.length);
  const [openSheet, setOpenSheet] = useState<'conflict' | 'keepAlive' | 'fontSize' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <LargeTitleHeader title="Settings" />
      <ScreenScrollView>
        <FormGroup title="Transfers" hasIcons>
          <ConcurrencyRow />
          <FormRow
            icon="copy"
            label="If a file exists"
            value={CONFLICT_OPTIONS.find(({ value }) => value === settings.conflictPolicy)?.label}
            onPress={() => setOpenSheet('conflict')}
          />
        </FormGroup>
        <FormGroup title="Connections" hasIcons>
          <FormRow
            icon="pulse"
            iconColor="success"
            label="Keep-alive"
            value={formatKeepAlive(settings.defaultKeepAliveSec)}
            onPress={() => setOpenSheet('keepAlive')}
          />
          <FormRow
            icon="textSize"
            iconColor="success"
            label="Terminal font size"
            value={`${settings.terminalFontSize}`}
            onPress={() => setOpenSheet('fontSize')}
          />
        </FormGroup>
        <FormGroup title="Security" hasIcons>
          <FormRow
            icon="key"
            iconColor="warning"
            label="Keys"
            value={formatInteger(keyCount)}
            onPress={() => navigation.navigate('Keys')}
          />
          <FormRow
            icon="shield"
            iconColor="warning"
            label="Known hosts"
            value={formatInteger(knownHostCount)}
            onPress={() => navigation.navigate('KnownHosts')}
          />
          <FormRow
            icon="directoryOutline"
            iconColor="warning"
            label="Authorised folders"
            description={
              lostDirectoryCount > 0
                ? `Access lost to ${formatCount(lostDirectoryCount, 'folder')}`
                : undefined
            }
            value={formatInteger(directoryCount)}
            onPress={() => navigation.navigate('AuthorisedDirectories')}
          />
        </FormGroup>
        <FormGroup
          title="About"
          footer="No account, no analytics. Twinport talks only to the servers you add."
        >
          <FormRow
            icon="info"
            iconColor="textSecondary"
            label="Twinport"
            value={APP_VERSION}
            onPress={() => navigation.navigate('About')}
          />
        </FormGroup>
      </ScreenScrollView>
      {openSheet === 'conflict' && (
        <OptionSheet
          title="If a file exists"
          message="What a transfer does when the name is taken."
          options={CONFLICT_OPTIONS}
          selectedValue={settings.conflictPolicy}
          onSelect={(conflictPolicy) => updateSettings({ conflictPolicy })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'keepAlive' && (
        <OptionSheet
          title="Keep-alive"
          message="How often new connections signal an idle server, so that the link is not dropped."
          options={KEEP_ALIVE_OPTIONS}
          selectedValue={settings.defaultKeepAliveSec}
          onSelect={(defaultKeepAliveSec) => updateSettings({ defaultKeepAliveSec })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'fontSize' && <FontSizeSheet onClose={closeSheet} />}
    </Screen>
  );
}
