import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';
import { readPreviewOptions } from './previewOptions';
import { simulateFontScale } from './simulateFontScale';

const services = createPreviewServices(readPreviewOptions());

// The workbench, the browser tests and the screenshots simulate the phone through these globals.
window.previewServices = services;
window.simulateFontScale = simulateFontScale;

export function PreviewApp() {
  return <App services={services} />;
}
