import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/lib/text/format';

import { WarningList } from './WarningList';

export function WarningBanner({ warnings }: { warnings: string[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatCount(warnings.length, 'warning');
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Banner icon="warning" color="warning" title={title} message="Some lines were not followed.">
        <Button
          label="View"
          accessibilityLabel="View warnings"
          size="small"
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
        />
      </Banner>
      {isSheetOpen && (
        <Sheet accessibilityLabel="Warnings" onClose={closeSheet}>
          <Hero title={title} />
          <WarningList warnings={warnings} />
          <Button label="Done" variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
