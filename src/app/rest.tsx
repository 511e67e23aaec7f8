export { RestScreen as default } from '../screens/rest/rest-screen';
