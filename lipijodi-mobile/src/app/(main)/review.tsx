export { default } from '@/screens/review/review-screen';
