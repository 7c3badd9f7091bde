export { ChildTabs as default } from '@/components/shell/ChildTabs';
