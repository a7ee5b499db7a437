export { StockScreen as default } from '../screens/palettes/stock-screen';
