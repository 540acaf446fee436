import { FlexWidget } from 'react-native-android-widget';
import { RADII } from '../../theme/tokens';

export function WidgetRoot({ viewModel, size, backgroundColor, style, children }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: viewModel.url }}
      accessibilityLabel={viewModel.accessibilityLabel}
      style={{ ...size, backgroundColor, borderRadius: RADII.card, ...style }}
    >
      {children}
    </FlexWidget>
  );
}
