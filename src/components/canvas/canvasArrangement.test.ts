import { arrangeCanvas } from './canvasArrangement';

const TALL_FORMULA = {
  canvas: { width: 390, height: 600 },
  formula: { width: 350, height: 2000 },
  isTyping: false,
  hasPreviousStep: false,
};

it('moves nothing when a row of previews appears under a tall formula', () => {
  expect(arrangeCanvas({ ...TALL_FORMULA, footerHeight: 76 })).toEqual(
    arrangeCanvas({ ...TALL_FORMULA, footerHeight: 0 }),
  );
});

it('lifts the actions above a footer that is taller than a row of previews', () => {
  const { maxActionsTop } = arrangeCanvas({ ...TALL_FORMULA, footerHeight: 76 });
  expect(arrangeCanvas({ ...TALL_FORMULA, footerHeight: 126 }).maxActionsTop).toBe(
    maxActionsTop - 50,
  );
});
