export { EditWeightScreen as default } from '../screens/edit-set/edit-weight-screen';
