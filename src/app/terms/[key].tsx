export { TermScreen as default } from '../../features/terms/TermScreen';
