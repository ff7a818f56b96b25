import type { Assumption, SymbolDefinition } from '../derivation/model';
import { isSeries } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { getChildren, listNodes } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { listArgumentNames, type PlotDefinition } from './plotDefinition';

/** The real values that a symbol may take. */
export interface VariableDomain {
  readonly isInteger: boolean;
  readonly hasNegatives: boolean;
  readonly hasZero: boolean;
  readonly hasPositives: boolean;
}

interface SliderRange {
  readonly minimum: number;
  readonly maximum: number;
  readonly step: number;
}

const SLIDER_EXTENT = 10;
const INTEGER_SLIDER_EXTENT = 20;
const SLIDER_STEP = 0.1;

function listSeriesLimitNames(body: Expression): string[] {
  return listNodes(body)
    .filter(isSeries)
    .flatMap((series) => getChildren(series).slice(1))
    .flatMap((limits) => getChildren(limits).slice(1))
    .flatMap(listFreeSymbols);
}

/** Whether `label` is the term of a sequence in `name`: `a[n] = …`, or `a(n) = …`. */
function isSequenceIn(name: string, label: Expression): boolean {
  const [subject] = label.kind === 'relation' ? label.children : [];
  const isTerm = subject?.kind === 'index' || (subject?.kind === 'undefinedCall' && name === 'n');
  return isTerm && listArgumentNames(subject).includes(name);
}

/** An index, and a symbol in the limits of a sum, are integers whether or not they are declared so. */
export function getVariableDomain(
  name: string,
  { curves }: PlotDefinition,
  symbols: readonly SymbolDefinition[],
): VariableDomain {
  const assumptions = symbols.find((symbol) => symbol.name === name)?.assumptions ?? [];
  const isAssumed = (assumption: Assumption): boolean => assumptions.includes(assumption);
  const isIndex = curves.some(
    ({ label }) => isSequenceIn(name, label) || listSeriesLimitNames(label).includes(name),
  );
  return {
    isInteger: isAssumed('integer') || isIndex,
    hasNegatives: !isAssumed('positive'),
    hasZero: !isAssumed('positive') && !isAssumed('negative') && !isAssumed('nonzero'),
    hasPositives: !isAssumed('negative'),
  };
}

export function hasAllowedSign(domain: VariableDomain, value: number): boolean {
  if (value === 0) return domain.hasZero;
  return value > 0 ? domain.hasPositives : domain.hasNegatives;
}

export function getSliderRange(domain: VariableDomain): SliderRange {
  const step = domain.isInteger ? 1 : SLIDER_STEP;
  const extent = domain.isInteger ? INTEGER_SLIDER_EXTENT : SLIDER_EXTENT;
  return {
    minimum: domain.hasNegatives ? -extent : step,
    maximum: domain.hasPositives ? extent : -step,
    step,
  };
}

/** The allowed value that is closest to a slider's `position`. */
export function snapSliderValue(domain: VariableDomain, position: number): number {
  const { step } = getSliderRange(domain);
  const value = Math.round(position / step) / (1 / step);
  return value === 0 && !domain.hasZero ? step : value;
}

/** Gives each slider a different value, so that `a - b` is not zero at first. */
export function getInitialSliderValue(domain: VariableDomain, sliderIndex: number): number {
  const magnitude = (sliderIndex % SLIDER_EXTENT) + 1;
  return domain.hasPositives ? magnitude : -magnitude;
}
