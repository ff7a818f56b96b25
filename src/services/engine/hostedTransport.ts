import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineTransport, PageEvent, TransportEvent } from './transport';

interface MessageTarget {
  postMessage(message: string): void;
}

/** One load of the engine page. Once it is replaced, calls to its methods have no effect. */
export interface PageInstance {
  /** The React key of the view that shows this instance. */
  readonly key: number;
  /** Sets the view that receives the page's commands. Null when the view unmounts. */
  connect(target: MessageTarget | null): void;
  receiveMessage(message: string): void;
  reportLoadError(cause: string): void;
  reportTermination(): void;
  reportUnmount(): void;
}

/** What a host component needs to run the engine page on behalf of the transport. */
export interface EngineLink {
  readonly pageInstance: StoreApi<PageInstance>;
  setInBackground(isInBackground: boolean): void;
}

/** A transport to a page that a React component hosts, and the link to pass to that component. */
export function createHostedTransport(): { transport: EngineTransport; link: EngineLink } {
  let listener: ((event: TransportEvent) => void) | null = null;
  let messageTarget: MessageTarget | null = null;
  const pageInstance = createStore<PageInstance>(() => createPageInstance(0));

  function createPageInstance(key: number): PageInstance {
    const isCurrent = (): boolean => pageInstance.getState().key === key;
    const emitEvent = (event: TransportEvent): void => {
      if (isCurrent()) listener?.(event);
    };
    return {
      key,
      connect(target) {
        if (isCurrent()) messageTarget = target;
      },
      receiveMessage: (message) => emitEvent(JSON.parse(message) as PageEvent),
      reportLoadError: (cause) => emitEvent({ type: 'startFailed', cause }),
      reportTermination: () => emitEvent({ type: 'pageTerminated' }),
      reportUnmount: () => emitEvent({ type: 'pageUnmounted' }),
    };
  }

  return {
    transport: {
      setListener(value) {
        listener = value;
      },
      send: (command) => messageTarget?.postMessage(JSON.stringify(command)),
      reloadPage() {
        messageTarget = null;
        pageInstance.setState(({ key }) => createPageInstance(key + 1));
      },
    },
    link: {
      pageInstance,
      setInBackground: (isInBackground) => listener?.({ type: 'appStateChanged', isInBackground }),
    },
  };
}
