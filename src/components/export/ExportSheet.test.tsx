import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { ExportSheet } from './ExportSheet';

function renderSheet(app = openTestSession(['a/b + c'])) {
  app.stores.editor.getState().dispatch({ type: 'openSheet', sheet: 'export' });
  return renderWithServices(<ExportSheet />, app);
}

const pressOption = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Web page (.html)', 'Session-1-steps.html', 'text/html', '<svg'],
  ['Script (.py)', 'Session-1-steps.py', 'text/plain', 'sympy'],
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

it('stays open after sharing', async () => {
  const app = renderSheet();

  pressOption('Script (.py)');

  await waitFor(() => expect(app.services.sharing.shareFile).toHaveBeenCalled());
  expect(app.stores.editor.getState().sheet).toBe('export');
});

it('shows an error if the file cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const shareFile = () => Promise.reject(new Error('ENOSPC'));
  renderSheet(openTestSession(['x'], { sharing: { shareFile } }));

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
