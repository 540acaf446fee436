import { FONTS } from '../../../src/theme/tokens';
import { createBox, createElement } from './elements';
import { findDefects } from './findDefects';
import { renderAndroidTree } from './renderAndroidTree';
import { renderIosTree } from './renderIosTree';

const PIXEL_RATIO = 2;
const RENDERERS = { android: renderAndroidTree, ios: renderIosTree };
const ROW_STYLE = { display: 'flex', alignItems: 'flex-start', gap: '22px' };
const COLUMN_STYLE = { ...ROW_STYLE, flexDirection: 'column', alignSelf: 'stretch', justifyContent: 'space-between' };
const CAPTION_STYLE = { marginBottom: '5px', color: '#FFFFFF', font: `11px "${FONTS.semibold}"` };

/**
 * Draws a sheet as the element `#sheet` and returns its layout defects. `content` is a column of rows of columns, and
 * so on, whose leaves are `{ platform, scheme, size, tree, caption }`.
 */
export function showSheet({ content, style, userTexts }) {
  const figures = [];

  function renderContent(item, isColumn) {
    if (Array.isArray(item)) {
      return createElement(
        isColumn ? COLUMN_STYLE : ROW_STYLE,
        item.map((child) => renderContent(child, !isColumn)),
      );
    }
    const { platform, scheme, size, tree, caption } = item;
    const element = createBox(size, { position: 'relative' }, [
      RENDERERS[platform](tree, size, { isTinted: scheme === 'tinted' }),
    ]);
    figures.push({ caption, element });
    return caption ? createElement({}, [createElement(CAPTION_STYLE, [caption]), element]) : element;
  }

  const sheetElement = createElement({ width: 'max-content', ...style }, [renderContent(content, true)]);
  sheetElement.id = 'sheet';
  document.body.replaceChildren(sheetElement);
  const defects = figures.flatMap(({ caption, element }) =>
    findDefects(element, userTexts).map((defect) => `${caption}, ${defect}`),
  );

  // Unlike an emulated device scale factor, zoom snaps box edges to image pixels instead of CSS pixels.
  sheetElement.style.zoom = PIXEL_RATIO;
  return defects;
}
