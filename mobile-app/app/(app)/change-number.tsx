export { ChangeNumberScreen as default } from '@/features/auth/ChangeNumberScreen';
