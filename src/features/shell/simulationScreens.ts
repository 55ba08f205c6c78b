// The screens that need the engine.
export { DeviceTestScreen } from '../deviceTest/DeviceTestScreen';
export { LabScreen } from '../lab/LabScreen';
export { LessonScreen } from '../lessons/LessonScreen';
