export { LabScreen as default } from '../features/shell/deferredScreens';
