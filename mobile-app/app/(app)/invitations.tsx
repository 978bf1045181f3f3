export { InvitationsScreen as default } from '@/features/join/InvitationsScreen';
