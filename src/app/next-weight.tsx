export { NextWeightScreen as default } from '../screens/set-setup/next-weight-screen';
