import { memo, type ReactElement } from 'react';
import { createSymbol } from '../../lib/expression/builders';
import { BoxedFormula } from '../formula/BoxedFormula';

export const NAME_BOX = { width: 64, height: 24, fontSize: 19 };

export const VariableName = memo(function VariableName({ name }: { name: string }): ReactElement {
  return <BoxedFormula expression={createSymbol(name)} {...NAME_BOX} />;
});
