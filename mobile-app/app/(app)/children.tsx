export { ChildrenScreen as default } from '@/features/roster/ChildrenScreen';
