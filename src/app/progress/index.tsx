export { ProgressListScreen as default } from '../../screens/progress/progress-list-screen';
