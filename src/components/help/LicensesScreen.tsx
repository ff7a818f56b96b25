import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { MenuRow } from '../ui/MenuRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { useGoBack } from '../ui/useGoBack';
import { useLastDefined } from '../ui/useLastDefined';
import { useTheme } from '../ui/useTheme';
import { unwrapLines } from './unwrapLines';

type LicenseEntry = (typeof import('../../../generated/licenses.json'))[number];

function Separator(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: sizes.border, backgroundColor: colors.border }} />;
}

export function LicensesScreen(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  const [entries, setEntries] = useState<readonly LicenseEntry[] | null>(null);
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  const shownEntry = useLastDefined(openEntry);

  useEffect(() => {
    void import('../../../generated/licenses.json').then((module) => setEntries(module.default));
  }, []);

  return (
    <Screen edges={['top', 'left', 'right']}>
      <ScreenHeader title="Third-party licences" onBack={goBack} />
      {entries ? (
        <FlatList
          data={entries}
          keyExtractor={(entry) => entry.name}
          contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
          ItemSeparatorComponent={Separator}
          renderItem={({ item }) => (
            <MenuRow
              label={item.name}
              description={item.license}
              trailing={<ChevronRight size={sizes.smallIcon} color={colors.textMuted} />}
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
