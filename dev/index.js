// Entry point of the browser preview. A wide window shows the workbench, whose iframe loads this page at phone size.
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { FONTS } from '../src/theme/tokens';
import { PreviewApp } from './preview/PreviewApp';
import { Workbench } from './preview/Workbench';
import './preview/preview.css';

const MIN_WORKBENCH_WIDTH = 900;
const isWideWindow = window.innerWidth >= MIN_WORKBENCH_WIDTH;

function Preview() {
  const [areFontsLoaded] = useFonts({
    [FONTS.regular]: require('../assets/fonts/Pretendard-Regular.otf'),
    [FONTS.semibold]: require('../assets/fonts/Pretendard-SemiBold.otf'),
    [FONTS.bold]: require('../assets/fonts/Pretendard-Bold.otf'),
    [FONTS.serif]: require('../assets/fonts/Newsreader-SemiBold.ttf'),
  });
  if (!areFontsLoaded) return null;
  return isWideWindow ? <Workbench /> : <PreviewApp />;
}

registerRootComponent(Preview);
