import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createFactorRequest, FACTOR_RESPONSE } from '../../../test/support/engineRequests';
import { loadEnginePageUri } from '../../services/engine/enginePageAsset';
import { createHostedTransport } from '../../services/engine/hostedTransport';
import { createMathEngine } from '../../services/engine/mathEngine';
import type { PageEvent } from '../../services/engine/transport';
import { WebViewEngineHost } from './WebViewEngineHost';

const PAGE_URI = 'file:///var/containers/Termwise.app/engine.html';
const mockPostMessage = jest.fn();

jest.mock('../../services/engine/enginePageAsset', () => ({ loadEnginePageUri: jest.fn() }));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }), []);
      return createElement('WebView', props);
    },
  };
});

const getWebView = () => screen.getByTestId('engine-web-view', { includeHiddenElements: true });
const createMessage = (event: PageEvent) => ({ nativeEvent: { data: JSON.stringify(event) } });
const flushPromises = () => act(async () => {});

function postFromPage(event: PageEvent) {
  act(() => getWebView().props.onMessage(createMessage(event)));
}

async function renderHost() {
  const { transport, link } = createHostedTransport();
  const engine = createMathEngine(transport);
  render(<WebViewEngineHost link={link} />);
  await flushPromises();
  return engine;
}

async function terminateProcess(callbackName: string) {
  await act(async () => getWebView().props[callbackName]({ nativeEvent: {} }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest.mocked(loadEnginePageUri).mockResolvedValue(PAGE_URI);
});

it('is hidden from screen readers', async () => {
  await renderHost();
  expect(getWebView()).toBeOnTheScreen();
  expect(screen.queryByTestId('engine-web-view')).toBeNull();
});

it('allows navigation to the engine page alone', async () => {
  await renderHost();
  const urls = [PAGE_URI, PAGE_URI.replace('/var', '/private/var'), 'file:///other.html'];
  const { onShouldStartLoadWithRequest } = getWebView().props;
  expect(urls.map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([true, true, false]);
});

it('posts no message before the ready message', async () => {
  const engine = await renderHost();
  void engine.request(createFactorRequest());
  expect(mockPostMessage).not.toHaveBeenCalled();
  postFromPage({ type: 'ready' });
  expect(mockPostMessage).toHaveBeenCalledTimes(1);
});

it('resolves a request with the response of the page', async () => {
  const engine = await renderHost();
  postFromPage({ type: 'ready' });
  const response = engine.request(createFactorRequest());
  const { id } = JSON.parse(mockPostMessage.mock.lastCall[0]);
  postFromPage({ type: 'responded', id, response: { ok: true, result: FACTOR_RESPONSE.result } });
  expect(await response).toMatchObject(FACTOR_RESPONSE);
});

describe.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('%s', (callbackName) => {
  it('fails the running request', async () => {
    const engine = await renderHost();
    postFromPage({ type: 'ready' });
    const response = engine.request(createFactorRequest());
    await terminateProcess(callbackName);
    expect(await response).toMatchObject({ reason: 'crashed' });
  });

  it('sends the next request to a new WebView', async () => {
    const engine = await renderHost();
    const staleWebView = getWebView();
    await terminateProcess(callbackName);
    postFromPage({ type: 'ready' });
    void engine.request(createFactorRequest());
    expect(getWebView() === staleWebView).toBe(false);
    expect(mockPostMessage).toHaveBeenCalledTimes(1);
  });
});

it('sends the running request again after the host is remounted', async () => {
  const { transport, link } = createHostedTransport();
  const engine = createMathEngine(transport);
  render(<WebViewEngineHost link={link} />);
  await flushPromises();
  postFromPage({ type: 'ready' });
  const request = createFactorRequest();
  void engine.request(request);

  screen.unmount();
  render(<WebViewEngineHost link={link} />);
  await flushPromises();
  postFromPage({ type: 'ready' });

  const sentIds = mockPostMessage.mock.calls.map(([message]) => JSON.parse(message).id);
  expect(sentIds).toEqual([request.id, request.id]);
});

it('is loading while the host is unmounted', async () => {
  const engine = await renderHost();
  postFromPage({ type: 'ready' });
  screen.unmount();
  expect(engine.status.getState().state).toBe('loading');
});

it('ignores the ready message of a stale instance', async () => {
  const engine = await renderHost();
  const staleProps = getWebView().props;
  await terminateProcess('onRenderProcessGone');
  staleProps.onMessage(createMessage({ type: 'ready' }));
  expect(engine.status.getState().state).toBe('loading');
});

it('ignores the termination of a stale instance', async () => {
  const engine = await renderHost();
  const staleProps = getWebView().props;
  await terminateProcess('onRenderProcessGone');
  postFromPage({ type: 'ready' });
  staleProps.onRenderProcessGone({ nativeEvent: {} });
  expect(engine.status.getState().state).toBe('ready');
});

it('fails to start with the description of a load error', async () => {
  const engine = await renderHost();
  act(() => getWebView().props.onError({ nativeEvent: { description: 'File not found' } }));
  expect(engine.status.getState()).toEqual({ state: 'failed', cause: 'File not found' });
});

it('loads the asset again on a retry after it could not be copied', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(loadEnginePageUri).mockRejectedValueOnce(new Error('ENOSPC'));
  const engine = await renderHost();
  expect(engine.status.getState().cause).toContain('Free some space');
  await act(async () => engine.retry());
  expect(getWebView().props.source).toEqual({ uri: PAGE_URI });
});

it('pauses the timeout while the app is in the background', async () => {
  const engine = await renderHost();
  const onAppStateChange: (state: AppStateStatus) => void = jest.mocked(AppState.addEventListener)
    .mock.lastCall![1];
  onAppStateChange('background');
  jest.advanceTimersByTime(600_000);
  expect(engine.status.getState().state).toBe('loading');
});

it('pauses the timeout if the app is in the background when the host mounts', async () => {
  AppState.currentState = 'background';
  const engine = await renderHost();
  jest.advanceTimersByTime(600_000);
  expect(engine.status.getState().state).toBe('loading');
});
