export { LicensesScreen as default } from '../../src/components/help/LicensesScreen';
