export { ErrorScreen as ErrorBoundary } from '../../../src/components/app/ErrorScreen';
export { SessionNavigator as default } from '../../../src/components/sessions/SessionNavigator';

export const unstable_settings = { anchor: 'index' };
