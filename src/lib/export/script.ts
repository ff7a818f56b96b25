import type { Derivation, Step } from '../derivation/model';
import { getStepExpression } from '../derivation/stepExpression';
import { hasKnownArity } from '../expression/arity';
import type { Expression } from '../expression/expression';
import { MATRIX_METHOD_NAMES } from '../expression/names';
import { hasNode } from '../expression/path';
import { OPERATIONS } from '../operations/catalog';
import { findBuildError } from './scriptBuildErrors';
import { MAX_PYTHON_DIGIT_COUNT, printScriptExpression } from './scriptExpression';
import { ScriptNames } from './scriptNames';

/** Control characters, line separators and direction marks, which could end or disguise a comment. */
const UNSAFE_TEXT_PATTERN = /[\s\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]+/g;
const LONG_INTEGER_PATTERN = new RegExp(`(?:^|\\D)\\d{${MAX_PYTHON_DIGIT_COUNT + 1}}`);

function printComment(text: string): string {
  return `# ${text.replace(UNSAFE_TEXT_PATTERN, ' ')}`.trim();
}

/** Whether SymPy may reject a call in `expression`: no operation ran on it, and nothing checks it. */
function mayBeRejected(expression: Expression, nextStep: Step): boolean {
  const isUncheckedCall = (node: Expression): boolean =>
    node.kind === 'call' && !hasKnownArity(node.name) && !MATRIX_METHOD_NAMES.has(node.name);
  const wasComputed = OPERATIONS.some(({ id }) => id === nextStep.operation.name);
  return !wasComputed && hasNode(expression, isUncheckedCall);
}

/** A rejected step is `None`, because the script prints it if every later step is left out. */
function printGuarded(variable: string, value: string, stepIndex: number): string {
  return [
    'try:',
    `    ${variable} = ${value}`,
    'except Exception as error:',
    `    ${variable} = None`,
    `    print("SymPy rejected step ${stepIndex}:", error)`,
  ].join('\n');
}

function printStep(
  step: Step,
  nextStep: Step | undefined,
  names: ScriptNames,
): { text: string; variable: string | null } {
  const lines = [
    printComment(`Step ${step.index}: ${step.label}`),
    ...step.conditions.map((condition) => printComment(`Holds if ${condition}`)),
  ];
  const definitions = new Map(step.symbols.map((definition) => [definition.name, definition]));
  const expression = getStepExpression(step);
  const buildError = expression ? findBuildError(expression, definitions) : 'it can’t be read';
  if (!expression || buildError) {
    lines.push(printComment(`Left out because ${buildError}:`), printComment(step.source));
    return { text: lines.join('\n'), variable: null };
  }
  const variable = `step_${step.index}`;
  const value = printScriptExpression(expression, definitions, names);
  const isGuarded = nextStep !== undefined && mayBeRejected(expression, nextStep);
  lines.push(
    ...names.takeRedeclarations(),
    isGuarded ? printGuarded(variable, value, step.index) : `${variable} = ${value}`,
  );
  return { text: lines.join('\n'), variable };
}

/**
 * A Python script that declares the symbols, assigns each step and prints the last. The declarations
 * depend on every step, so each step yields an empty chunk and the text comes at the end.
 */
export function* generateScript({ title, steps }: Derivation): Generator<string> {
  const names = new ScriptNames();
  const stepTexts: string[] = [];
  let lastVariable: string | null = null;
  for (const [index, step] of steps.entries()) {
    const { text, variable } = printStep(step, steps[index + 1], names);
    stepTexts.push(text);
    lastVariable = variable ?? lastVariable;
    yield '';
  }
  const hasLongInteger = steps.some(({ source }) => LONG_INTEGER_PATTERN.test(source));
  const sections = [
    // Python takes a comment on either of the first two lines as an encoding declaration.
    '"""A derivation exported from Termwise. Running it needs SymPy."""',
    printComment(title),
    hasLongInteger
      ? 'import sys\n\nimport sympy as sp\n\nsys.set_int_max_str_digits(0)'
      : 'import sympy as sp',
    names.listDeclarations().join('\n'),
    ...stepTexts,
    lastVariable ? `print(${lastVariable})` : '',
  ];
  yield `${sections.filter((section) => section !== '').join('\n\n')}\n`;
}
