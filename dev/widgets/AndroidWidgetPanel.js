import { useLayoutEffect, useMemo, useRef } from 'react';
import { buildAndroidTree } from './buildAndroidTree';
import { renderAndroidTree } from './renderers/renderAndroidTree';

const SIZES = {
  CountdownWidget: { width: 172, height: 172 },
  TodayWidget: { width: 360, height: 172 },
  WeekWidget: { width: 360, height: 400 },
};

const PANEL_STYLE = { display: 'flex', flexDirection: 'column', gap: 16 };
const BUTTON_STYLE = {
  position: 'relative',
  padding: 0,
  border: 0,
  background: 'none',
  textAlign: 'left',
  cursor: 'pointer',
};

function AndroidWidget({ widgetName, widgetData, now, scheme, onOpenUrl }) {
  const buttonRef = useRef(null);
  const size = SIZES[widgetName];
  const tree = useMemo(
    () => buildAndroidTree({ widgetName, size, widgetData, now, scheme }),
    [widgetName, size, widgetData, now, scheme],
  );

  useLayoutEffect(() => {
    buttonRef.current.replaceChildren(renderAndroidTree(tree, size));
  }, [tree, size]);

  return (
    <button
      ref={buttonRef}
      type="button"
      aria-label={tree.props.accessibilityLabel}
      data-testid={widgetName}
      style={{ ...BUTTON_STYLE, ...size }}
      onClick={() => onOpenUrl(tree.props.clickActionData.uri)}
    />
  );
}

/** Shows the three Android widgets at `now`. Mount it after the fonts are loaded, because it measures text. */
export function AndroidWidgetPanel(props) {
  return (
    <div style={PANEL_STYLE}>
      {Object.keys(SIZES).map((widgetName) => (
        <AndroidWidget key={widgetName} widgetName={widgetName} {...props} />
      ))}
    </div>
  );
}
