import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { ScreenScrollView } from '@/components/ui/Screen';
import { formatCount, formatInteger } from '@/lib/text/format';

import { WarningList } from './WarningList';

export interface ImportReport {
  importedCount: number;
  /** The imported profiles that were not selected, but that a selected host goes through. */
  addedJumpHostCount: number;
  keyNeededCount: number;
  skippedCount: number;
  warnings: string[];
  /** False if storage refused the write, so that the profiles are in memory only. */
  isStored: boolean;
}

export function ImportReportStep({ report }: { report: ImportReport }): ReactElement {
  const navigation = useNavigation();
  const { importedCount, addedJumpHostCount, keyNeededCount, skippedCount, warnings, isStored } = report;
  const title = `${formatCount(importedCount, 'connection')} imported`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <Header
        title="Import SSH config"
        leading={null}
        action={{ label: 'Done', onPress: () => navigation.goBack() }}
      />
      <ScreenScrollView>
        <Hero icon="check" iconColor="success" title={title} />
        {!isStored && (
          <Banner
            icon="warning"
            color="danger"
            title="Not saved on this device"
            message="Storage refused the write. The connections last until the app closes."
          />
        )}
        {skippedCount + keyNeededCount + addedJumpHostCount > 0 && (
          <FormGroup hasIcons>
            {skippedCount > 0 && (
              <FormRow
                icon="skip"
                iconColor="textSecondary"
                label={`${formatInteger(skippedCount)} skipped`}
                description="Wildcard patterns and invalid hosts do not become connections."
              />
            )}
            {keyNeededCount > 0 && (
              <FormRow
                icon="key"
                iconColor="warning"
                label={`Key needed for ${formatInteger(keyNeededCount)}`}
                description="Key files stay on your computer. Tap one of these connections to import or choose its key."
              />
            )}
            {addedJumpHostCount > 0 && (
              <FormRow
                icon="jumpHost"
                iconColor="remote"
                label={`Includes ${formatCount(addedJumpHostCount, 'jump host')}`}
                description="Added because the hosts you chose need them."
              />
            )}
          </FormGroup>
        )}
        {warnings.length > 0 && <WarningList title="Warnings" warnings={warnings} />}
      </ScreenScrollView>
    </>
  );
}
