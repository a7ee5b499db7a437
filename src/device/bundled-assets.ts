import chartFont from 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf';
import { Asset } from 'expo-asset';
import samplePicture from '../../assets/sample.jpg';

export const SAMPLE_NAME = 'Fox at dusk.jpg';

export const sampleAsset = (): Asset => Asset.fromModule(samplePicture);
export const chartFontAsset = (): Asset => Asset.fromModule(chartFont);
