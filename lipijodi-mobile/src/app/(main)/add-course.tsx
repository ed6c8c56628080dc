export { default } from '@/screens/courses/add-course-screen';
