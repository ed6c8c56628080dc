export { default } from '@/screens/chart/chart-screen';
