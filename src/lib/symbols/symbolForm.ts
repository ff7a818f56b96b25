import type { Assumption, SymbolDefinition } from '../derivation/model';
import { isIdentifier, isReservedName } from '../expression/names';
import { parseInput } from '../input/parseInput';
import { findContradiction } from './assumptions';

const MAX_DIMENSION = 100;
const MAX_NAME_LENGTH = 40;
const DEFAULT_DIMENSION = 2;

export interface SymbolForm {
  readonly name: string;
  readonly kind: SymbolDefinition['kind'];
  readonly assumptions: readonly Assumption[];
  readonly rows: string;
  readonly cols: string;
}

export type SymbolFormErrors = Partial<Record<keyof SymbolForm, string | null>>;

type SymbolFormResult =
  | { readonly ok: true; readonly definition: SymbolDefinition }
  | { readonly ok: false; readonly errors: SymbolFormErrors };

export function createPlainSymbol(name: string): SymbolDefinition {
  return { name, kind: 'scalar', assumptions: ['commutative'], rows: null, cols: null };
}

export function createSymbolForm(definition: SymbolDefinition): SymbolForm {
  const { name, kind, assumptions, rows, cols } = definition;
  return {
    name,
    kind,
    assumptions: kind === 'scalar' ? assumptions : createPlainSymbol(name).assumptions,
    rows: String(rows ?? DEFAULT_DIMENSION),
    cols: String(cols ?? DEFAULT_DIMENSION),
  };
}

/** Spells `θ` and `x₁` as the source language does: `theta` and `x_1`. */
function normalizeName(text: string): string {
  const name = text.trim();
  if (/^[ -~]*$/.test(name)) return name;
  const result = parseInput(name, new Set());
  return result.ok && 'name' in result.expression && !('children' in result.expression)
    ? result.expression.name
    : name;
}

function findNameError(name: string, declaredNames: readonly string[]): string | null {
  if (name === '') return 'Enter a name';
  if (!/^[A-Za-z]/.test(name)) return 'A name must start with a letter';
  if (!isIdentifier(name)) return 'A name can only have letters, digits and underscores';
  if (name.length > MAX_NAME_LENGTH) return `A name can have at most ${MAX_NAME_LENGTH} characters`;
  if (isReservedName(name)) return `${name} is a reserved word; choose another name`;
  return declaredNames.includes(name) ? `${name} is already declared` : null;
}

function findDimensionError(label: string, text: string): string | null {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  const isInRange = value >= 1 && value <= MAX_DIMENSION;
  return isInRange ? null : `${label} must be between 1 and ${MAX_DIMENSION}`;
}

/** `declaredNames` are the names that the form must not take. */
export function parseSymbolForm(
  form: SymbolForm,
  declaredNames: readonly string[],
): SymbolFormResult {
  const name = normalizeName(form.name);
  const isMatrix = form.kind === 'matrix';
  const errors: SymbolFormErrors = {
    name: findNameError(name, declaredNames),
    ...(isMatrix
      ? {
          rows: findDimensionError('Rows', form.rows),
          cols: findDimensionError('Columns', form.cols),
        }
      : { assumptions: findContradiction(form.assumptions) }),
  };
  if (Object.values(errors).some(Boolean)) return { ok: false, errors };

  const definition: SymbolDefinition = isMatrix
    ? { name, kind: 'matrix', assumptions: [], rows: Number(form.rows), cols: Number(form.cols) }
    : { ...createPlainSymbol(name), assumptions: form.assumptions };
  return { ok: true, definition };
}
