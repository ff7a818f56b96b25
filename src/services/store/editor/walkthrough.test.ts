import { createDraft } from '../../../../test/support/sessionFixtures';
import { openEditor } from '../../../../test/support/typingFixtures';
import { parseSource } from '../../../lib/expression/parseSource';
import type { WalkthroughPlan } from '../../workedSteps/walkthroughPlan';
import { getOpenWalkthrough, hasStepsToReveal } from './walkthrough';

const METHODS = ['first', 'second'].map((id) => ({ id, label: id }));

function createPlan(kind: WalkthroughPlan['kind'], ...sources: string[]): WalkthroughPlan {
  const steps = sources.map((source) => ({ title: source, hint: '', draft: createDraft(source) }));
  const target = { root: parseSource('a'), selection: null, symbols: [], conditions: [] };
  const choices = { methodId: 'first', methods: METHODS, unknown: null, unknowns: [] };
  const solution = { status: 'steps', steps, ...choices } as const;
  return { kind, request: { target }, solution, skipsMistake: false };
}

function startWalkthrough(kind: WalkthroughPlan['kind']) {
  const editor = openEditor('a');
  editor.dispatch({ type: 'startWalkthrough', plan: createPlan(kind, 'b', 'c', 'd') });
  return editor;
}

it('adds no line for a hint', () => {
  expect(startWalkthrough('hint').listSources()).toEqual(['0', 'a']);
});

it('closes a hint once its step is shown', () => {
  const editor = startWalkthrough('hint');
  editor.dispatch({ type: 'revealSteps', stepCount: 1 });
  expect(getOpenWalkthrough(editor.getState())).toBeNull();
});

it('has steps to reveal until the last one is shown', () => {
  const editor = startWalkthrough('steps');
  expect(hasStepsToReveal(editor.getState())).toBe(true);
  editor.dispatch({ type: 'revealSteps', stepCount: 2 });
  expect(hasStepsToReveal(editor.getState())).toBe(false);
});

it('takes back all the steps of one tap with one Undo', () => {
  const editor = startWalkthrough('steps');
  editor.dispatch({ type: 'revealSteps', stepCount: 2 });
  editor.dispatch({ type: 'undo' });
  expect(editor.listSources()).toEqual(['0', 'a', 'b']);
});

it('reveals nothing after the user has changed the page', () => {
  const editor = startWalkthrough('steps');
  editor.dispatch({ type: 'commitDrafts', drafts: [createDraft('z')] });
  editor.dispatch({ type: 'revealSteps', stepCount: 1 });
  expect(editor.listSources()).toEqual(['0', 'a', 'b', 'z']);
});

it('replaces the shown steps with those of another method', () => {
  const editor = startWalkthrough('steps');
  editor.dispatch({ type: 'revealSteps', stepCount: 1 });
  const plan = { ...createPlan('steps', 'p', 'q'), isAlternative: true } as const;
  editor.dispatch({ type: 'startWalkthrough', plan });
  expect(editor.listSources()).toEqual(['0', 'a', 'p']);
});

it('ignores another method that arrives after the user has changed the page', () => {
  const editor = startWalkthrough('steps');
  editor.dispatch({ type: 'setNote', stepId: editor.getStepId(2), text: 'Why' });
  const plan = { ...createPlan('steps', 'p'), isAlternative: true } as const;
  editor.dispatch({ type: 'startWalkthrough', plan });
  expect(editor.listSources()).toEqual(['0', 'a', 'b']);
});

it('keeps the later lines when it starts from an earlier one', () => {
  const editor = openEditor('a', 'z');
  editor.goToStep(1);
  editor.dispatch({ type: 'startWalkthrough', plan: createPlan('steps', 'b') });
  expect(editor.listSources()).toEqual(['0', 'a', 'b', 'z']);
});
