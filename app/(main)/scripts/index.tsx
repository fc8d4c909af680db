export { ScriptListScreen as default } from '@/components/scripts/ScriptListScreen';
