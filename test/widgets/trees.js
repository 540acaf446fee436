/** Returns the nodes of an iOS or Android view tree in depth-first order. */
export function listNodes(node) {
  const children = [node.children ?? node.props.children].flat(Infinity).filter((child) => child?.type);
  return [node, ...children.flatMap(listNodes)];
}

/** Returns the texts of a view tree without soft hyphens and line breaks. */
export function listTexts(tree) {
  return listNodes(tree)
    .filter((node) => node.props.text !== undefined)
    .map((node) => node.props.text.replaceAll('\u00AD', '').replaceAll('-\n', '-').replace(/\s/g, ' '));
}
