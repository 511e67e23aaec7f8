export { RemoveWorkoutScreen as default } from '../screens/workout/remove-workout-screen';
