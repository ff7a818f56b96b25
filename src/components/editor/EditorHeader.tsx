import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import type { Session } from '../../lib/derivation/model';
import { useSessionStore, useStores } from '../app/AppContext';
import { RenameSessionDialog } from '../sessions/RenameSessionDialog';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export function EditorHeader(): ReactElement {
  const { sessions, typing } = useStores();
  const sessionId = useSessionStore((state) => state.open?.session.id);
  const title = useSessionStore((state) => state.open?.session.title ?? '');
  const stepIndex = useSessionStore((state) => state.open?.session.currentStepIndex ?? 0);
  const stepCount = useSessionStore((state) => state.open?.steps.length ?? 0);
  const [renamedSession, setRenamedSession] = useState<Session | null>(null);

  function runAfterTyping(action: () => void): void {
    if (typing.getState().finishTyping()) action();
  }

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={`Step ${stepIndex}`}
        onBack={() => router.dismissTo('/')}
        titleAction={{
          hint: 'Renames the session',
          onPress: () =>
            runAfterTyping(() => setRenamedSession(sessions.getState().open?.session ?? null)),
        }}
      >
        <IconButton
          icon={Undo2}
          label="Undo"
          disabled={stepIndex === 0}
          onPress={() => runAfterTyping(sessions.getState().undo)}
        />
        <IconButton
          icon={Redo2}
          label="Redo"
          disabled={stepIndex >= stepCount - 1}
          onPress={() => runAfterTyping(sessions.getState().redo)}
        />
        <IconButton
          icon={History}
          label="History"
          onPress={() => runAfterTyping(() => router.navigate(`/session/${sessionId}/history`))}
        />
      </ScreenHeader>
      <RenameSessionDialog session={renamedSession} onClose={() => setRenamedSession(null)} />
    </>
  );
}
