export { default } from '@/screens/quiz/quiz-screen';
