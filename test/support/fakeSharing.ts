import type { ShareService } from '../../src/services/sharing/shareService';

/** Sharing is a mock function that succeeds. */
export function createFakeSharing(): ShareService {
  return {
    shareFile: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    getPaper: () => 'a4',
  };
}
