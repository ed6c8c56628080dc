export { default } from '@/screens/progress/progress-screen';
