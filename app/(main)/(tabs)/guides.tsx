export { GuideListScreen as default } from '@/components/guides/GuideListScreen';
