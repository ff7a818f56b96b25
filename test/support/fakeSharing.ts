import type { ShareService } from '../../src/services/sharing/shareService';

/** Every method is a mock function that succeeds. */
export function createFakeSharing(): ShareService {
  return { shareFile: jest.fn(async () => {}) };
}
