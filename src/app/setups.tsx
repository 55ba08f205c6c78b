export { SetupsScreen as default } from '../features/setups/SetupsScreen';
