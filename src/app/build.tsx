export { BuildScreen as default } from '../screens/build/build-screen';
