import type { Derivation, DerivationStep } from '../page/derivation';
import { omitDefinitions, readDefinition } from '../definitions/definition';
import { expandDefinitions } from '../definitions/expandDefinitions';
import { getStepExpression } from '../derivation/stepExpression';
import { createCall, createSymbol, createTuple } from '../expression/builders';
import type { Expression } from '../expression/expression';
import type { Line } from '../page/line';
import { MAX_PYTHON_DIGIT_COUNT, printScriptExpression } from './scriptExpression';
import { ScriptNames } from './scriptNames';
import { findOmissionReason } from './scriptOmissions';

/** Control characters, line separators and direction marks, which could end or disguise a comment. */
const UNSAFE_TEXT_PATTERN = /[\s\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]+/g;
const LONG_INTEGER_PATTERN = new RegExp(`(?:^|\\D)\\d{${MAX_PYTHON_DIGIT_COUNT + 1}}`);

function printComment(text: string): string {
  return `# ${text.replace(UNSAFE_TEXT_PATTERN, ' ')}`.trim();
}

/** Lets the script go on past a step that SymPy rejects, unless that step is the last. */
function printStepGuard(lastIndex: number): string {
  return `@contextmanager
def build_step(index):
    try:
        yield
    except Exception as error:
        print(f"SymPy can't build step {index}: {error}", file=sys.stderr)
        if index == ${lastIndex}:
            sys.exit(1)`;
}

/** `formula` with the values of defined names. A definition gives its value, or a `Lambda`. */
function resolveFormula(formula: Expression, { definitions }: Line): Expression {
  const parameters = readDefinition(formula)?.parameters ?? [];
  const value = expandDefinitions(formula, omitDefinitions(definitions, parameters));
  if (parameters.length === 0) return value;
  return createCall('Lambda', [createTuple(parameters.map(createSymbol)), value]);
}

function printStep(step: DerivationStep, isLast: boolean, names: ScriptNames): string {
  const lines = [
    ...(step.heading === null ? [] : [printComment(step.heading)]),
    ...(step.note?.split('\n').map(printComment) ?? []),
    printComment(`Step ${step.index}: ${step.label}`),
    ...step.conditions.map((condition) => printComment(`Holds if ${condition}`)),
  ];
  const { line } = step;
  const written = getStepExpression(step);
  const expression = written && !line.definitionError && resolveFormula(written, line);
  const fault = written ? 'its definitions do not apply' : 'it is unreadable';
  const reason = expression ? findOmissionReason(expression) : fault;
  if (!expression || reason) {
    lines.push(printComment(`Left out because ${reason}:`), printComment(step.source));
    if (isLast) lines.push(`sys.exit("The last step is left out because ${reason}")`);
    return lines.join('\n');
  }
  if (written && expression !== written) lines.push(printComment(`Written as ${step.source}`));
  const value = printScriptExpression(expression, step.symbols, names);
  lines.push(
    ...names.takeRedeclarations(),
    `with build_step(${step.index}):`,
    `    step_${step.index} = ${value}`,
  );
  if (isLast) lines.push('', `print(step_${step.index})`);
  return lines.join('\n');
}

/**
 * A Python script that declares the symbols, assigns each step and prints the last. The declarations
 * depend on every step, so each step yields an empty chunk and the text comes at the end.
 */
export function* generateScript({ title, steps }: Derivation): Generator<string> {
  const names = new ScriptNames();
  const stepTexts: string[] = [];
  for (const step of steps) {
    stepTexts.push(printStep(step, step === steps.at(-1), names));
    yield '';
  }
  const hasLongInteger = steps.some(({ source }) => LONG_INTEGER_PATTERN.test(source));
  const sections = [
    // Python takes a comment on either of the first two lines as an encoding declaration.
    '"""A derivation exported from Termwise. Running it needs SymPy."""',
    printComment(title),
    'import sys\nfrom contextlib import contextmanager\n\nimport sympy as sp',
    hasLongInteger ? 'sys.set_int_max_str_digits(0)' : '',
    `\n${printStepGuard(steps.at(-1)?.index ?? 0)}\n`,
    names.listDeclarations().join('\n'),
    ...stepTexts,
  ];
  yield `${sections.filter((section) => section !== '').join('\n\n')}\n`;
}
