// The package entry point does not export the function that converts elements to the tree that Java receives.
import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';
import { renderWidget } from '../../src/widgets/android/renderWidget';

export function buildAndroidTree({ widgetName, size, widgetData, now, scheme }) {
  return buildWidgetTree(renderWidget(widgetName, size, widgetData, now)[scheme]);
}
