import { useCallback, useMemo, useState } from 'react';
import type { SymbolDefinition } from '../../lib/derivation/model';
import { compilePlot, type CompiledPlot } from '../../lib/plot/compilePlot';
import type { PlotDefinition } from '../../lib/plot/plotDefinition';
import {
  getInitialSliderValue,
  getVariableDomain,
  type VariableDomain,
} from '../../lib/plot/variableDomains';

export interface SliderState {
  readonly name: string;
  readonly domain: VariableDomain;
  readonly value: number;
}

export interface PlotVariables {
  /** The horizontal variable. */
  readonly variable: string;
  readonly sliders: readonly SliderState[];
  readonly plot: CompiledPlot;
  setVariable(name: string): void;
  setValue(name: string, value: number): void;
}

export function usePlotVariables(
  definition: PlotDefinition,
  symbols: readonly SymbolDefinition[],
): PlotVariables {
  const [variable, setVariable] = useState(definition.variables[0] ?? 'x');
  const [chosenValues, setChosenValues] = useState<ReadonlyMap<string, number>>(new Map());
  const setValue = useCallback(
    (name: string, value: number) => setChosenValues((values) => new Map(values).set(name, value)),
    [],
  );

  return useMemo(() => {
    const sliders = definition.variables
      .filter((name) => name !== variable)
      .sort()
      .map((name, index) => {
        const domain = getVariableDomain(name, definition, symbols);
        const value = chosenValues.get(name) ?? getInitialSliderValue(domain, index);
        return { name, domain, value };
      });
    const plot = compilePlot(definition, {
      variable,
      domain: getVariableDomain(variable, definition, symbols),
      values: new Map(sliders.map(({ name, value }) => [name, value])),
    });
    return { variable, sliders, plot, setVariable, setValue };
  }, [definition, symbols, variable, chosenValues, setValue]);
}
