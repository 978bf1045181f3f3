export { DeletionCodeScreen as default } from '@/features/deletion/SignInToDelete';
