import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { SessionSummary } from '../../lib/document/sessionRecord';
import { formatCount } from '../../utils/formatCount';
import { useFileStore, useSessionStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';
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

/** The sheet of a session's actions, and the dialogs that follow it. */
export function SessionMenu({
  summary,
  onDuplicate,
  onClose,
}: SessionMenuProps): ReactElement | null {
  const deleteSession = useSessionStore((state) => state.deleteSession);
  const shareSession = useFileStore((state) => state.shareSession);
  const [shareError, setShareError] = useState<string | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const session = useLastDefined(summary);
  if (!session) return null;
  const stepCountText = formatCount(session.lineCount, 'step');

  function closeMenu(): void {
    setDialog(null);
    setShareError(null);
    onClose();
  }

  async function shareFile(sessionId: string): Promise<void> {
    setIsSharing(true);
    setShareError(await shareSession(sessionId));
    setIsSharing(false);
  }

  return (
    <>
      <Sheet
        isVisible={summary !== null && dialog === null}
        title={session.title}
        subtitle={stepCountText}
        onClose={closeMenu}
      >
        {shareError !== null && <Banner tone="error" message={shareError} />}
        <MenuRow icon={Pencil} label="Rename" onPress={() => setDialog('rename')} />
        <MenuRow
          icon={Copy}
          label="Duplicate"
          onPress={() => {
            if (summary) onDuplicate(summary.id);
            closeMenu();
          }}
        />
        {/* The menu stays open: on iOS, closing a modal under the share sheet blocks all touches. */}
        <MenuRow
          icon={Share}
          label="Share as a file"
          disabled={isSharing}
          onPress={() => shareFile(session.id)}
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
