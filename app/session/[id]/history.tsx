export { HistoryScreen as default } from '../../../src/components/history/HistoryScreen';
