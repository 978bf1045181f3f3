export { ViewerScreen as default } from '@/features/media/viewer/ViewerScreen';
