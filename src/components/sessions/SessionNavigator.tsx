import { router, Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, type ReactElement } from 'react';
import { useSessionStore } from '../app/AppContext';
import { useStackOptions } from '../app/useStackOptions';
import { Button } from '../ui/Button';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { Screen } from '../ui/Screen';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { PendingCommitDialog } from './PendingCommitDialog';

/** Opens the session in the route, and mounts its screens only while it is the open one. */
export function SessionNavigator(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stackOptions = useStackOptions();
  const isOpen = useSessionStore((state) => state.open?.session.id === id);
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
        <PendingCommitDialog />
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
