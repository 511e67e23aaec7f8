export { SwitchToTapsScreen as default } from '../screens/active-set/switch-to-taps-screen';
