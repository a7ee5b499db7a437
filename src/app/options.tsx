export { OptionsScreen as default } from '../screens/options/options-screen';
