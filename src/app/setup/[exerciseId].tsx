export { SetSetupScreen as default } from '../../screens/set-setup/set-setup-screen';
