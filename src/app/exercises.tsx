export { ExercisePickerScreen as default } from '../screens/picker/exercise-picker-screen';
