export { WhyILeftScreen as default } from '@/components/whyILeft/WhyILeftScreen';
