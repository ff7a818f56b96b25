export { ErrorScreen as ErrorBoundary } from '../src/components/app/ErrorScreen';
export { RootNavigator as default } from '../src/components/app/RootNavigator';

export const unstable_settings = { anchor: 'index' };
