export { PlotScreen as default } from '../../../src/components/plot/PlotScreen';
