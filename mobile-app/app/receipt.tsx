export { ReceiptScreen as default } from '@/features/deletion/ReceiptScreen';
