import { router, useNavigation } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionStore } from '../app/AppContext';
import { ExportSheet } from '../export/ExportSheet';
import { SaveErrorBanner } from '../sessions/SaveErrorBanner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactElement {
  const session = useSessionStore((state) => state.open?.session);
  const hasOnlyStart = useSessionStore((state) => state.open?.steps.length === 1);
  const [isExportVisible, setIsExportVisible] = useState(false);
  const navigation = useNavigation();
  const isPhoneLandscape = useIsPhoneLandscape();

  // Without the focus check, a double tap would also leave the Editor.
  const returnToEditor = useCallback(() => {
    if (navigation.isFocused()) router.back();
  }, [navigation]);
  const showSlideshow = (): void => router.navigate(`/session/${session?.id}/slideshow`);

  return (
    <Screen>
      <ScreenHeader title="History" subtitle={session?.title} onBack={returnToEditor}>
        {isPhoneLandscape && !hasOnlyStart && (
          <Button icon={Play} label="Play slideshow" variant="plain" onPress={showSlideshow} />
        )}
        <IconButton icon={Share} label="Export" onPress={() => setIsExportVisible(true)} />
      </ScreenHeader>
      <SaveErrorBanner />
      <HistoryList onRestore={returnToEditor} />
      {hasOnlyStart && (
        <Text color="textMuted" style={styles.hint}>
          Type a formula in the editor. Each change you make will appear here as a step.
        </Text>
      )}
      {!isPhoneLandscape && !hasOnlyStart && (
        <View style={styles.footer}>
          <Button icon={Play} label="Play slideshow" onPress={showSlideshow} />
        </View>
      )}
      <ExportSheet isVisible={isExportVisible} onClose={() => setIsExportVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {
    flex: 1,
    alignSelf: 'center',
    maxWidth: sizes.maxDialogWidth,
    paddingHorizontal: spacing.xl,
    textAlign: 'center',
  },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});
