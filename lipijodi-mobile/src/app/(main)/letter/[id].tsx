export { default } from '@/screens/letter/letter-screen';
