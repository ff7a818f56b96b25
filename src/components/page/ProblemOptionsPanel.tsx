import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import type { Snapshot } from '../../lib/document/document';
import { getProblemAt, listProblems } from '../../lib/document/problems';
import { getStep } from '../../lib/document/step';
import { useDispatch } from '../app/AppContext';
import { OptionList } from '../ui/OptionList';
import { SheetPanel } from '../ui/SheetPanel';
import { getProblemName } from './problemName';
import { useSheetAction } from './useSheetAction';

interface ProblemOptionsPanelProps extends Snapshot {
  onClose: () => void;
}

/** The options of the problem that holds the current line. */
export function ProblemOptionsPanel(props: ProblemOptionsPanelProps): ReactElement {
  const { document, currentIndex, onClose } = props;
  const dispatch = useDispatch();
  const closeWith = useSheetAction();
  const problem = getProblemAt(document, currentIndex);
  const stepId = getStep(document, problem.startIndex).id;
  const isProblem = problem.kind === 'problem';
  const hasProblemAbove = problem.number > 1;
  const hasProblemBelow = isProblem && problem !== listProblems(document).at(-1);
  return (
    <SheetPanel title={getProblemName(problem)} onClose={onClose}>
      <OptionList
        options={[
          {
            label: problem.title === null ? 'Add a title' : 'Change the title',
            icon: Type,
            onPress: () => dispatch({ type: 'openSheet', sheet: 'problemTitle' }),
          },
          hasProblemAbove && {
            label: 'Move up',
            icon: ArrowUp,
            onPress: () => closeWith({ type: 'moveProblem', stepId, offset: -1 }),
          },
          hasProblemBelow && {
            label: 'Move down',
            icon: ArrowDown,
            onPress: () => closeWith({ type: 'moveProblem', stepId, offset: 1 }),
          },
          hasProblemAbove && {
            label: 'Join with the problem above',
            icon: Merge,
            onPress: () => closeWith({ type: 'joinProblem', stepId }),
          },
          problem.startIndex > 0 && {
            label: isProblem ? 'Delete this problem' : 'Delete the definitions',
            icon: Trash2,
            isDestructive: true,
            onPress: () => closeWith({ type: 'deleteProblem', stepId }),
          },
        ]}
      />
    </SheetPanel>
  );
}
