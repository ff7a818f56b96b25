import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEditorStore } from '../app/AppContext';
import { ExportButton } from '../export/ExportButton';
import { SaveErrorBanner } from '../sessions/SaveErrorBanner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { sizes, spacing } from '../ui/tokens';
import { useGoBack } from '../ui/useGoBack';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { HistoryList } from './HistoryList';
import { useSlideshowLink } from './useSlideshowLink';

export function HistoryScreen(): ReactElement {
  const title = useEditorStore((state) => state.session?.title);
  const { bottom } = useSafeAreaInsets();
  const isPhoneLandscape = useIsPhoneLandscape();
  const { canPlay, openSlideshow } = useSlideshowLink();
  const returnToEditor = useGoBack();
  const playButtonProps = { icon: Play, label: 'Play slideshow', onPress: openSlideshow };

  return (
    <Screen edges={['top', 'left', 'right']}>
      <ScreenHeader title="History" subtitle={title} onBack={returnToEditor}>
        {canPlay && isPhoneLandscape && <Button {...playButtonProps} variant="plain" />}
        <ExportButton />
      </ScreenHeader>
      <SaveErrorBanner />
      {canPlay ? (
        <HistoryList bottomInset={isPhoneLandscape ? bottom : 0} onRestore={returnToEditor} />
      ) : (
        <ScrollableEmptyState
          icon={History}
          title="No steps yet"
          message="Type a formula in the editor. Each change you make will appear here as a step."
        >
          <Button label="Back to the formula" variant="secondary" onPress={returnToEditor} />
        </ScrollableEmptyState>
      )}
      {canPlay && !isPhoneLandscape && (
        <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
          <Button {...playButtonProps} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
