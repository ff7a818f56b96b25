import { router, Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, type ReactElement } from 'react';
import { useEditorStore, useSessionStore } from '../app/AppContext';
import { useStackOptions } from '../app/useStackOptions';
import { ExportSheet } from '../export/ExportSheet';
import { Button } from '../ui/Button';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { Screen } from '../ui/Screen';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { QuestionDialogs } from './QuestionDialogs';

/** Opens the session in the route, and mounts its screens only while it is the open one. */
export function SessionNavigator(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stackOptions = useStackOptions();
  const isOpen = useEditorStore((state) => state.session?.id === id);
  const openError = useSessionStore((state) => state.openError);
  const openSession = useSessionStore((state) => state.openSession);

  useFocusEffect(useCallback(() => void openSession(id), [id, openSession]));

  if (isOpen) {
    return (
      <>
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="index" />
          <Stack.Screen
            name="slideshow"
            options={{ animation: 'fade', autoHideHomeIndicator: true }}
          />
        </Stack>
        <ExportSheet />
        <QuestionDialogs />
      </>
    );
  }

  return (
    <Screen>
      {openError === null ? (
        <LoadingIndicator label="Opening the session" />
      ) : (
        <ScrollableEmptyState icon={FileX} title="Couldn’t open this session" message={openError}>
          <Button label="Back to sessions" onPress={() => router.dismissTo('/')} />
        </ScrollableEmptyState>
      )}
    </Screen>
  );
}
