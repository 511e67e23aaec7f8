export { RestTimeScreen as default } from '../screens/set-setup/rest-time-screen';
