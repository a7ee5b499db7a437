export { PalettesScreen as default } from '../screens/palettes/palettes-screen';
