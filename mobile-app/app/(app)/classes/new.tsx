export { CreateClassScreen as default } from '@/features/classes/CreateClassScreen';
