export { common } from './common';
export { home } from './home';
export { settings } from './settings';
export { setups } from './setups';
export { shell } from './shell';
export { terms } from './terms';
export { simulation } from './simulation';
export { lab } from './lab';
