export { default } from '@/screens/read-aloud/read-aloud-screen';
