import type { EditorAction } from '../../services/store/editor/editorAction';
import { useDispatch } from '../app/AppContext';

/** Returns the function with which an option closes its sheet and dispatches its action. */
export function useSheetAction(): (action: EditorAction) => void {
  const dispatch = useDispatch();
  return (action) => {
    dispatch({ type: 'closeSheet' });
    dispatch(action);
  };
}
