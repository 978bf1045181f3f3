export { ClassListScreen as default } from '@/features/classes/ClassListScreen';
