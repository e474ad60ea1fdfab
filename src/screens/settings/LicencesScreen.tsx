import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { type Licence, listLicences } from '@/generated/licences';
import { useBottomInset } from '@/hooks/useBottomInset';
import { formatCount } from '@/lib/text/format';

function describeLicence({ version, licenceName }: Licence): string {
  return `${version} · ${licenceName}`;
}

/** Licence files are wrapped at 80 columns, which is ragged on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

export function LicencesScreen(): ReactElement {
  const [licences] = useState(listLicences);
  const [selectedLicence, setSelectedLicence] = useState<Licence | null>(null);
  const paddingBottom = useBottomInset();
  const closeSheet = (): void => setSelectedLicence(null);

  return (
    <Screen>
      <Header title="Licences" subtitle={formatCount(licences.length, 'package')} />
      <FlashList
        data={licences}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            accessibilityLabel={`${item.name}, ${describeLicence(item)}`}
            minHeight={sizes.fileRow}
            onPress={() => setSelectedLicence(item)}
            trailing={<Icon name="chevronRight" size={20} color="textTertiary" />}
          >
            <Text variant="callout" numberOfLines={1} ellipsizeMode="middle">
              {item.name}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {describeLicence(item)}
            </Text>
          </ListRow>
        )}
        indicatorStyle="white"
        contentContainerStyle={{ paddingBottom }}
      />
      {selectedLicence && (
        <Sheet accessibilityLabel={selectedLicence.name} onClose={closeSheet}>
          <Hero title={selectedLicence.name} message={describeLicence(selectedLicence)} />
          <Text variant="footnote" color="textSecondary" selectable>
            {unwrapParagraphs(selectedLicence.text)}
          </Text>
          <Button label="Done" variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
