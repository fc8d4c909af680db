export { ToolkitScreen as default } from '@/components/toolkit/ToolkitScreen';
