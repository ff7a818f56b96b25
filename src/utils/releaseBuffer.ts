/**
 * Detaches `buffer`, which frees its memory at once, even if something still refers to it. Does
 * nothing before iOS 17.4 and Chromium 114.
 */
export function releaseBuffer(buffer: ArrayBuffer): void {
  buffer.transfer?.(0);
}
