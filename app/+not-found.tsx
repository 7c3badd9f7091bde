export { LostScreen as default } from '@/components/shell/Mishaps';
