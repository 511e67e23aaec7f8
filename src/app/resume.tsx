export { ResumeRedirect as default } from '../screens/root/entry-redirects';
