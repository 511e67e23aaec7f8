export { WorkoutDetailScreen as default } from '../../screens/workout/workout-detail-screen';
