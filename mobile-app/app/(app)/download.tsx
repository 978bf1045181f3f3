export { DownloadScreen as default } from '@/features/deletion/DownloadScreen';
