export const SYSTEM_NAME = navigator.userAgent;
