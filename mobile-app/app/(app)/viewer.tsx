export { LazyViewer as default } from '@/features/navigation/LazyViewer';
