export { default } from '@/screens/courses/courses-screen';
