import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { SessionSummary } from '../../lib/document/sessionRecord';
import { formatCount } from '../../utils/formatCount';
import { useSessionStore } from '../app/AppContext';
import { Dialog } from '../ui/Dialog';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { useLastDefined } from '../ui/useLastDefined';
import { RenameSessionDialog } from './RenameSessionDialog';

interface SessionMenuProps {
  /** Null hides the menu. */
  summary: SessionSummary | null;
  onDuplicate: (sessionId: string) => void;
  onClose: () => void;
}

/** The Rename, Duplicate and Delete sheet, and the dialogs that follow it. */
export function SessionMenu({
  summary,
  onDuplicate,
  onClose,
}: SessionMenuProps): ReactElement | null {
  const deleteSession = useSessionStore((state) => state.deleteSession);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const session = useLastDefined(summary);
  if (!session) return null;
  const stepCountText = formatCount(session.lineCount, 'step');

  function closeMenu(): void {
    setDialog(null);
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={summary !== null && dialog === null}
        title={session.title}
        subtitle={stepCountText}
        onClose={closeMenu}
      >
        <MenuRow icon={Pencil} label="Rename" onPress={() => setDialog('rename')} />
        <MenuRow
          icon={Copy}
          label="Duplicate"
          onPress={() => {
            if (summary) onDuplicate(summary.id);
            closeMenu();
          }}
        />
        <MenuRow icon={Trash2} label="Delete" isDestructive onPress={() => setDialog('delete')} />
      </Sheet>
      <RenameSessionDialog session={dialog === 'rename' ? summary : null} onClose={closeMenu} />
      <Dialog
        isVisible={summary !== null && dialog === 'delete'}
        title={`Delete “${session.title}”?`}
        message={`Its ${stepCountText} and its symbols will be removed from this device. This can’t be undone.`}
        actions={[
          {
            label: 'Delete session',
            variant: 'destructive',
            onPress: () => {
              deleteSession(session.id);
              closeMenu();
            },
          },
        ]}
        onClose={closeMenu}
      />
    </>
  );
}
