import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LoadingIndicator } from '../sessions/LoadingIndicator';
import { MenuRow } from '../ui/MenuRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { useLastDefined } from '../ui/useLastDefined';

type LicenseEntry = (typeof import('../../../generated/licenses.json'))[number];

/** Joins hard-wrapped lines, so that paragraphs wrap to the screen's width. */
function unwrapLines(text: string): string {
  return text.replace(/(\S)[ \r]*\n[ \t]*(?=\S)/g, '$1 ');
}

export function LicensesScreen(): ReactElement {
  const [entries, setEntries] = useState<readonly LicenseEntry[] | null>(null);
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  const shownEntry = useLastDefined(openEntry);

  useEffect(() => {
    void import('../../../generated/licenses.json').then((module) => setEntries(module.default));
  }, []);

  return (
    <Screen>
      <ScreenHeader title="Third-party licences" onBack={router.back} />
      {entries ? (
        <FlatList
          data={entries}
          keyExtractor={(entry) => entry.name}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <MenuRow
              label={item.name}
              description={item.license}
              onPress={() => setOpenEntry(item)}
            />
          )}
        />
      ) : (
        <LoadingIndicator label="Loading the licences" />
      )}
      <Sheet
        isVisible={openEntry !== null}
        title={shownEntry?.name ?? ''}
        subtitle={shownEntry?.license}
        onClose={() => setOpenEntry(null)}
      >
        <Text variant="caption">{unwrapLines(shownEntry?.text ?? '')}</Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
});
