import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import Radical from 'lucide-react-native/icons/radical';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SectionTitle } from '../ui/SectionTitle';
import { sizes, spacing } from '../ui/tokens';
import { ExampleList } from './ExampleList';

interface EmptySessionListProps {
  onCreate: () => void;
  onOpenFile: () => void;
}

export function EmptySessionList({ onCreate, onOpenFile }: EmptySessionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={styles.section}>
        <EmptyState
          icon={Radical}
          title="No sessions yet"
          message="Write a formula, then rework it by touch, one step at a time."
        >
          <Button icon={Plus} label="New session" onPress={onCreate} />
          <Button variant="plain" icon={FolderOpen} label="Open a file" onPress={onOpenFile} />
        </EmptyState>
      </View>
      <View style={styles.section}>
        <SectionTitle>Or open an example</SectionTitle>
        <ExampleList />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The two sections stack on a phone and sit side by side where both fit.
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: sizes.maxDialogWidth },
});
