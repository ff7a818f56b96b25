import { useState, type ReactElement } from 'react';
import type { Session } from '../../lib/document/sessionRecord';
import { findTitleError } from '../../lib/document/titles';
import { useSessionStore } from '../app/AppContext';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

interface RenameSessionDialogProps {
  /** Null hides the dialog. */
  session: Pick<Session, 'id' | 'title'> | null;
  onClose: () => void;
}

export function RenameSessionDialog({ session, onClose }: RenameSessionDialogProps): ReactElement {
  const renameSession = useSessionStore((state) => state.renameSession);
  const [title, setTitle] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [editedId, setEditedId] = useState<string | undefined>(undefined);

  if (session?.id !== editedId) {
    setEditedId(session?.id);
    setError(null);
    if (session) setTitle(session.title);
  }

  async function saveTitle(): Promise<void> {
    if (!session) return;
    const failure = await renameSession(session.id, title);
    if (failure === null) onClose();
    else setError(failure);
  }

  function changeTitle(text: string): void {
    setTitle(text);
    setError(text.trim() === '' ? null : findTitleError(text));
  }

  return (
    <Dialog
      isVisible={session !== null}
      title="Rename session"
      actions={[{ label: 'Save', onPress: saveTitle }]}
      onClose={onClose}
    >
      <TextField
        label="Title"
        value={title}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeTitle}
        onSubmitEditing={saveTitle}
      />
    </Dialog>
  );
}
