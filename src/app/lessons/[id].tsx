export { LessonScreen as default } from '../../features/shell/deferredScreens';
