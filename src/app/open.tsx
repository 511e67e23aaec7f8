export { OpenRedirect as default } from '../screens/root/entry-redirects';
