import { useEffect, useRef, useState } from 'react';
import type { AlgebraFailure, AlgebraTask } from '../../services/algebra/algebraTask';
import { useStores } from '../app/AppContext';

interface TaskSubmission {
  readonly failure: AlgebraFailure | null;
  clearFailure(): void;
  submitTask(task: AlgebraTask): Promise<void>;
}

/**
 * Runs a form's task. If the form unmounts before the task ends, `onSuccess` is not called and a
 * failure becomes the Editor's notice.
 */
export function useTaskSubmission(onSuccess: () => void): TaskSubmission {
  const { algebra, editor } = useStores();
  const [failure, setFailure] = useState<AlgebraFailure | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function submitTask(task: AlgebraTask): Promise<void> {
    setFailure(null);
    const result = await algebra.getState().tryTask(task);
    if (result?.reason === 'cancelled') return;
    if (isMounted.current) {
      if (result) setFailure(result);
      else onSuccess();
    } else if (result) {
      const notice = { tone: 'error', message: result.message } as const;
      editor.getState().dispatch({ type: 'showNotice', notice });
    }
  }

  return { failure, clearFailure: () => setFailure(null), submitTask };
}
