import type { SymbolDefinition } from '../../lib/derivation/model';

/** The argument of Python's `handle_request`. */
export interface PythonRequest {
  readonly op: string;
  readonly args: unknown;
  readonly symbols: readonly SymbolDefinition[];
  readonly evaluate: boolean;
}

/** The return value of Python's `handle_request`. */
export type PythonResponse =
  { readonly ok: true; readonly result: unknown } | { readonly ok: false; readonly error: string };

export interface RunCommand {
  readonly type: 'run';
  readonly id: string;
  readonly request: PythonRequest;
  readonly deadlineMs?: number;
}

/** From the app to the engine page. Sent only after `ready`, and one `run` at a time. */
export type PageCommand = RunCommand | { readonly type: 'restartWorker' };

/** From the engine page to the app. `ready` or `startFailed` follows every start of a worker. */
export type PageEvent =
  | { readonly type: 'ready' }
  | { readonly type: 'startFailed'; readonly cause: string }
  | { readonly type: 'responded'; readonly id: string; readonly response: PythonResponse }
  | { readonly type: 'interrupted'; readonly id: string }
  | { readonly type: 'crashed'; readonly id: string };

export type TransportEvent =
  | PageEvent
  /** The operating system ended the process that ran the page. */
  | { readonly type: 'pageTerminated' }
  /** Android recreates its Activity, and so the page's view, for a new font size or language. */
  | { readonly type: 'pageUnmounted' }
  /** The page may not run while the app is in the background. */
  | { readonly type: 'appStateChanged'; readonly isInBackground: boolean };

/** The connection to the engine page, which starts loading without being asked. */
export interface EngineTransport {
  setListener(listener: (event: TransportEvent) => void): void;
  send(command: PageCommand): void;
  /** Replaces the page with a new instance. No event of the old instance is delivered after this. */
  reloadPage(): void;
}
