export { ActiveSetScreen as default } from '../screens/active-set/active-set-screen';
