export { DeleteAccountScreen as default } from '@/features/deletion/DeleteAccountScreen';
