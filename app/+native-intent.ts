export { redirectSystemPath } from '../src/components/app/redirectSystemPath';
