import type { PageEvent, RunCommand } from '../transport';

/** Everything that the worker loads. They are buffers because WebKit's worker cannot read a Blob. */
export interface WorkerResources {
  readonly snapshot: ArrayBuffer;
  readonly wasm: ArrayBuffer;
  readonly standardLibrary: ArrayBuffer;
  readonly libraries: ArrayBuffer;
}

export type WorkerCommand =
  { readonly type: 'start'; readonly resources: WorkerResources } | RunCommand;

/** A crash is not a message: it reaches the page as the worker's `error` event. */
export type WorkerEvent = Exclude<PageEvent, { type: 'crashed' }>;
