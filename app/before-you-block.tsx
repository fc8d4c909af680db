export { PreparationScreen as default } from '@/components/guides/PreparationScreen';
