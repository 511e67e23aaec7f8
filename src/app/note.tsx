export { NoteScreen as default } from '../screens/workout/note-screen';
