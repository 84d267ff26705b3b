export const NODE_SIZE = 40;
export const CURRENT_NODE_SIZE = 66;
export const TRACK_HEIGHT = 96;

const UPPER_CENTER_Y = 36;
const LOWER_CENTER_Y = 66;

/** Nodes alternate between two rows, and the node at `anchorIndex` is on the upper one. */
export function getNodeCenterY(index: number, anchorIndex: number): number {
  return (index - anchorIndex) % 2 === 0 ? UPPER_CENTER_Y : LOWER_CENTER_Y;
}

/** The curve between the centres of the nodes at `index - 1` and `index`, from x = 0. */
export function getConnectorPath(index: number, anchorIndex: number, columnWidth: number): string {
  const startY = getNodeCenterY(index - 1, anchorIndex);
  const endY = getNodeCenterY(index, anchorIndex);
  const middleX = columnWidth / 2;
  return `M0 ${startY}C${middleX} ${startY} ${middleX} ${endY} ${columnWidth} ${endY}`;
}
