export function createElement(style, children = []) {
  const element = document.createElement('div');
  Object.assign(element.style, style);
  element.append(...children);
  return element;
}

/** Returns an absolutely positioned element of `size`. A string in `children` is inserted as text. */
export function createBox({ width, height }, style = {}, children = []) {
  return createElement(
    {
      position: 'absolute',
      left: 0,
      top: 0,
      width: `${width}px`,
      height: `${height}px`,
      boxSizing: 'border-box',
      ...style,
    },
    children,
  );
}

export function moveBox(element, left, top) {
  Object.assign(element.style, { left: `${left}px`, top: `${top}px` });
  return element;
}
