export { ReturnHome as default } from '@/components/return-home';
