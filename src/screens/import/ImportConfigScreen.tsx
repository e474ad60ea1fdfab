import { type ReactElement, useState } from 'react';

import type { TextSource } from '@/components/import/TextSourceButtons';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useApp';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import {
  createImportDrafts,
  type ImportCandidate,
  type ImportPlan,
  planImport,
} from '@/lib/profiles/sshConfig/planImport';
import { SshConfigError } from '@/lib/profiles/sshConfig/SshConfigError';

import { ConfigSourceStep } from './ConfigSourceStep';
import { HostSelectionStep } from './HostSelectionStep';
import { type ImportReport, ImportReportStep } from './ImportReportStep';

interface Preview {
  plan: ImportPlan;
  sourceName: string;
}

export function ImportConfigScreen(): ReactElement {
  const { profiles, settings } = useStores();
  const [text, setText] = useState('');
  const [preview, setPreview] = useState<Preview | null>(null);
  const [report, setReport] = useState<ImportReport | null>(null);
  useDiscardGuard(report === null && text.trim() !== '');

  function readConfig(source: TextSource): void {
    const plan = planImport(source.text, profiles.getState().profiles);
    if (plan.candidates.length === 0) {
      const explanation = plan.warnings[0] ?? 'Only Host lines without wildcards can be imported.';
      throw new SshConfigError(`No hosts found. ${explanation}`);
    }
    setPreview({ plan, sourceName: source.fileName ?? 'Pasted text' });
  }

  async function importHosts(
    { plan, sourceName }: Preview,
    candidates: ImportCandidate[],
    username: string,
  ): Promise<void> {
    const drafts = createImportDrafts(candidates, profiles.getState().profiles, {
      username,
      keepAliveSec: settings.getState().settings.defaultKeepAliveSec,
      importedFrom: sourceName,
    });
    const isStored = await profiles.getState().saveProfiles(drafts);
    setReport({
      importedCount: drafts.length,
      addedJumpHostCount: drafts.length - candidates.length,
      keyNeededCount: drafts.filter(({ neededKey }) => neededKey !== undefined).length,
      skippedCount: plan.skippedCount + plan.candidates.filter(({ problem }) => problem !== undefined).length,
      warnings: plan.warnings,
      isStored,
    });
  }

  return (
    <Screen>
      {!preview && <ConfigSourceStep text={text} onChangeText={setText} onSubmit={readConfig} />}
      {preview && !report && (
        <HostSelectionStep
          {...preview}
          onBack={() => setPreview(null)}
          onImport={(candidates, username) => importHosts(preview, candidates, username)}
        />
      )}
      {report && <ImportReportStep report={report} />}
    </Screen>
  );
}
