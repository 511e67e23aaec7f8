export { ExerciseProgressScreen as default } from '../../screens/progress/exercise-progress-screen';
