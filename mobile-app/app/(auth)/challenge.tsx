export { ChallengeScreen as default } from '@/features/auth/ChallengeScreen';
