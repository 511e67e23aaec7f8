export { SummaryScreen as default } from '../screens/workout/summary-screen';
