export { SessionsScreen as default } from '../src/components/sessions/SessionsScreen';
