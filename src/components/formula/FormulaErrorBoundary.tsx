import { Component, type ReactNode } from 'react';

import type { Expression } from '../../lib/expression/expression';

interface Props {
  /** A different expression is tried again. */
  expression: Expression;
  fallback: ReactNode;
  children: ReactNode;
}

interface State {
  expression: Expression;
  hasFailed: boolean;
}

/** Renders `fallback` if `children` throw, so that a typesetting error does not unmount the screen. */
export class FormulaErrorBoundary extends Component<Props, State> {
  override state: State = { expression: this.props.expression, hasFailed: false };

  static getDerivedStateFromProps({ expression }: Props, state: State): State | null {
    return expression === state.expression ? null : { expression, hasFailed: false };
  }

  static getDerivedStateFromError(): Partial<State> {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}
