export { ClassListScreen as default } from '@/features/home/ClassListScreen';
