export { PaletteEditorScreen as default } from '../screens/palettes/palette-editor-screen';
