import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { getEditorSubtitle } from './editorSubtitle';
import { useOpenHistory } from './useOpenHistory';

/** A narrower window has History in the menu alone, which leaves the title room. */
const MIN_HISTORY_BUTTON_WIDTH = 360;

export function EditorHeader(): ReactElement {
  const dispatch = useDispatch();
  const openHistory = useOpenHistory();
  const { width } = useWindowDimensions();
  const title = useEditorStore((state) => state.session?.title ?? '');
  const document = useEditorStore((state) => state.document);
  const currentIndex = useEditorStore((state) => state.currentIndex);
  const canUndo = useEditorStore((state) => state.canUndo);
  const canRedo = useEditorStore((state) => state.canRedo);

  return (
    <ScreenHeader
      title={title}
      subtitle={getEditorSubtitle({ document, currentIndex })}
      onBack={() => router.dismissTo('/')}
      titleAction={{
        hint: 'Renames the session',
        onPress: () => dispatch({ type: 'openSheet', sheet: 'rename' }),
      }}
    >
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!canUndo}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        disabled={!canRedo}
        onPress={() => dispatch({ type: 'redo' })}
      />
      {width >= MIN_HISTORY_BUTTON_WIDTH && (
        <IconButton icon={History} label="History" onPress={openHistory} />
      )}
      <IconButton
        icon={Ellipsis}
        label="Session options"
        onPress={() => dispatch({ type: 'openSheet', sheet: 'sessionOptions' })}
      />
    </ScreenHeader>
  );
}
