export { LogScreen as default } from '@/components/logs/LogScreen';
