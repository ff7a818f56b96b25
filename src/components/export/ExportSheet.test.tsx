import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeSharing } from '../../../test/support/fakeSharing';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { createDraft } from '../../../test/support/sessionFixtures';
import { openTestPage, openTestSession, type TestApp } from '../../../test/support/testApp';
import { collectComparisons } from '../../../test/support/verdictFixtures';
import type { PdfRequest } from '../../services/sharing/shareService';
import { ExportSheet } from './ExportSheet';

const FACTOR = { name: 'factor', claimsEquivalence: true };

function renderSheet(app = openTestSession(['a/b + c'])) {
  app.stores.editor.getState().dispatch({ type: 'openSheet', sheet: 'export' });
  return renderWithServices(<ExportSheet />, app);
}

const pressOption = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Web page (.html)', 'Session-1-steps.html', 'text/html', '<svg'],
  ['Script (.py)', 'Session-1-steps.py', 'text/plain', 'sympy'],
  ['LaTeX file (.tex)', 'Session-1-steps.tex', 'text/plain', '\\begin{document}'],
  ['Session file (.termwise)', expect.stringMatching(/\.termwise$/), expect.any(String), 'a/b + c'],
])('shares the file of "%s"', async (option, fileName, mimeType, expectedText) => {
  const { services } = renderSheet();

  pressOption(option);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName,
      mimeType,
      content: expect.stringContaining(expectedText),
    }),
  );
});

async function exportPdf({ services }: TestApp): Promise<PdfRequest> {
  pressOption('PDF');
  const sharePdf = jest.mocked(services.sharing.sharePdf);
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  return sharePdf.mock.calls[0]![0];
}

it("shares a PDF on the region's paper, named after the session", async () => {
  const sharing = { ...createFakeSharing(), getPaper: () => 'letter' as const };

  const request = await exportPdf(renderSheet(openTestSession(['x'], { sharing })));

  expect(request).toMatchObject({ fileName: 'Session-1-steps.pdf', paper: 'letter' });
});

it('exports only the current problem if that is chosen', async () => {
  const app = renderSheet(openTestPage([['x = 1'], ['y = 2']]));
  fireEvent.press(screen.getByRole('radio', { name: 'Problem 2' }));

  const { html } = await exportPdf(app);

  expect(html.match(/Problem \d/g)).toEqual(['Problem 2']);
});

it('includes the marks if that is switched on', async () => {
  const app = openTestSession(['2*x = 2', 'x = 1']);
  const { document, dispatch } = app.stores.editor.getState();
  for (const [key, result] of collectComparisons(document, () => 'checked'))
    dispatch({ type: 'addComparison', key, result });
  renderSheet(app);
  fireEvent(screen.getByLabelText('Include marks'), 'valueChange', true);

  expect((await exportPdf(app)).html).toContain('aria-label="Checked"');
});

it('offers no document for a session without lines', () => {
  renderSheet(openTestSession([]));

  expect(screen.getByRole('button', { name: 'PDF' })).toBeDisabled();
});

it('offers no document for a problem without lines', () => {
  const app = openTestSession(['x']);
  app.stores.editor.getState().dispatch({ type: 'newProblem' });
  renderSheet(app);

  fireEvent.press(screen.getByRole('radio', { name: 'Problem 2' }));

  expect(screen.getByRole('button', { name: 'PDF' })).toBeDisabled();
});

it('names the characters that pdfLaTeX cannot draw', async () => {
  renderSheet(openTestSession([createDraft('x', { label: 'Ответ 答', operation: FACTOR })]));

  pressOption('Copy all steps');

  expect(await screen.findByText(/^pdfLaTeX has no font for 答,/)).toBeTruthy();
});

it('stays open after sharing', async () => {
  const app = renderSheet();

  pressOption('Script (.py)');

  await waitFor(() => expect(app.services.sharing.shareFile).toHaveBeenCalled());
  expect(app.stores.editor.getState().sheet).toBe('export');
});

it('shows an error if the file cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const shareFile = () => Promise.reject(new Error('ENOSPC'));
  renderSheet(openTestSession(['x'], { sharing: { ...createFakeSharing(), shareFile } }));

  pressOption('Script (.py)');

  expect(await screen.findByText(/^Could not share the file/)).toBeTruthy();
});

it('copies only the selection as LaTeX', async () => {
  const { services, stores } = renderSheet();
  act(() => void stores.editor.getState().dispatch({ type: 'select', selection: { path: '0' } }));

  pressOption('Copy the selection');

  await screen.findByText('Copied');
  expect(await services.clipboard.getText()).toBe('\\frac{a}{b}');
});

it('cancels a running export when the sheet closes', () => {
  const app = openTestSession(['x']);
  const request = jest.spyOn(app.services.engine, 'request').mockReturnValue(new Promise(() => {}));
  const cancel = jest.spyOn(app.services.engine, 'cancel');
  renderSheet(app);
  pressOption('Web page (.html)');

  screen.unmount();

  expect(cancel).toHaveBeenCalledWith(request.mock.calls[0]?.[0].id);
});
