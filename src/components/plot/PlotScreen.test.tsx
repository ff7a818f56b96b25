import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createFakeEngine,
  createTransformResponse,
  type CannedRequest,
} from '../../../test/support/fakeEngine';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { PlotScreen } from './PlotScreen';

jest.mock('expo-router', () => ({ router: {}, useNavigation: () => ({}) }));

function renderPlot(source: string, response?: CannedRequest['response']) {
  const cannedRequests = response
    ? [{ op: 'applyTransform', args: { transform: 'evaluate' }, response }]
    : [];
  const { engine } = createFakeEngine({ cannedRequests });
  renderWithServices(<PlotScreen />, openTestSession([source], { engine }));
}

async function layOutCanvas() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 370, height: 500 } };
  fireEvent(await screen.findByTestId('plot-area'), 'layout', { nativeEvent });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('PlotScreen', () => {
  it('summarizes the marked points for a screen reader', async () => {
    renderPlot('x**2 - 4');

    await layOutCanvas();

    expect(screen.getByLabelText('Plot. Root (−2, 0), Minimum (0, −4), Root (2, 0).')).toBeTruthy();
  });

  it('moves the marked points with a slider', async () => {
    renderPlot('x - a');
    await layOutCanvas();

    fireEvent(screen.getByLabelText('Value of a').findByType(NativeSlider), 'valueChange', 2.5);

    expect(screen.getByRole('button', { name: 'Root (2.5, 0)' })).toBeOnTheScreen();
  });

  it('gives the previous horizontal variable a slider', async () => {
    renderPlot('x - a');
    await layOutCanvas();

    fireEvent.press(screen.getByRole('radio', { name: 'a' }));

    expect(screen.getByLabelText('Value of x')).toBeOnTheScreen();
  });

  it('says so when no value is real', async () => {
    renderPlot('sqrt(-1 - x**2)');

    await layOutCanvas();

    expect(screen.getByText(/No real values in this view/)).toBeOnTheScreen();
  });

  it('plots the value that the engine returns for a derivative', async () => {
    renderPlot('Derivative(x**2 - 2*x, x)', createTransformResponse('2*x - 2'));

    await layOutCanvas();

    expect(screen.getByRole('button', { name: 'Root (1, 0)' })).toBeOnTheScreen();
  });

  it('shows the cause when the engine refuses', async () => {
    renderPlot('Integral(x**x, x)', { ok: false, error: 'No closed form was found' });

    expect(await screen.findByText('No closed form was found')).toBeOnTheScreen();
  });

  it('prepares the plot again after a timeout', async () => {
    renderPlot('Integral(x**x, x)', 'never');
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByLabelText('Preparing the plot')).toBeOnTheScreen();
  });
});
