export { SlideshowScreen as default } from '../../../src/components/slideshow/SlideshowScreen';
