import type { Terminal } from '@xterm/xterm';

/** A position in the viewport, in CSS pixels. */
export interface Point {
  x: number;
  y: number;
}

/** `row` counts from the first line of the scrollback. */
export interface Cell {
  column: number;
  row: number;
}

interface Grid {
  left: number;
  top: number;
  cellWidth: number;
  cellHeight: number;
}

export function getGrid(terminal: Terminal): Grid {
  const { left, top, width, height } = terminal.screenElement?.getBoundingClientRect() ?? new DOMRect();
  return { left, top, cellWidth: width / terminal.cols, cellHeight: height / terminal.rows };
}

function clampIndex(index: number, count: number): number {
  return Math.max(0, Math.min(count - 1, Math.floor(index)));
}

/** Returns the visible cell that is nearest to `point`. */
export function getCellAt(terminal: Terminal, point: Point): Cell {
  const { left, top, cellWidth, cellHeight } = getGrid(terminal);
  return {
    column: clampIndex((point.x - left) / cellWidth, terminal.cols),
    row: terminal.buffer.active.viewportY + clampIndex((point.y - top) / cellHeight, terminal.rows),
  };
}

/** Returns the top left corner of `cell`. */
export function getCellOrigin(terminal: Terminal, { column, row }: Cell): Point {
  const { left, top, cellWidth, cellHeight } = getGrid(terminal);
  return { x: left + column * cellWidth, y: top + (row - terminal.buffer.active.viewportY) * cellHeight };
}

export function moveElement(element: HTMLElement, { x, y }: Point): void {
  element.style.transform = `translate(${x}px, ${y}px)`;
}
