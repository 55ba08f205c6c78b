export {
  RootLayout as default,
  ErrorBoundary,
  routerSettings as unstable_settings,
} from '../features/shell/RootLayout';
