import type { Terminal } from '@xterm/xterm';

import { type Cell, getCellAt, getCellOrigin, getGrid, moveElement, type Point } from './geometry';

/** A colon is part of a word, so that a long press selects a whole URL or address. */
const WORD_SEPARATOR = /^[\s"'`()[\]{}<>,;|│]?$/;
const AUTO_SCROLL_INTERVAL_MS = 50;

/** Inclusive cell indices, counted row by row from the start of the scrollback. */
interface CellRange {
  start: number;
  end: number;
}

/** Selects text by touch, which xterm does not do: a word first, then by dragging or with two handles. */
export class TouchSelection {
  private readonly startHandle = this.createHandle('start');
  private readonly endHandle = this.createHandle('end');
  /** The cells that stay selected during a drag. */
  private anchor: CellRange = { start: 0, end: 0 };
  private autoScrollTimer?: number;

  constructor(private readonly terminal: Terminal) {
    terminal.onSelectionChange(() => this.positionHandles());
    terminal.onRender(() => this.positionHandles());
  }

  selectWordAt(point: Point): void {
    const index = this.toIndex(getCellAt(this.terminal, point));
    const range = { start: index, end: index };
    if (this.isWordCell(index)) {
      while (this.isJoinedToPrevious(range.start) && this.isWordCell(range.start - 1)) range.start--;
      while (this.isJoinedToPrevious(range.end + 1) && this.isWordCell(range.end + 1)) range.end++;
    }
    this.anchor = range;
    this.selectRange(range);
  }

  /** Extends the selection to `point`, and keeps scrolling while `point` is at the top or bottom edge. */
  dragTo(point: Point): void {
    const index = this.toIndex(getCellAt(this.terminal, point));
    this.selectRange({ start: Math.min(this.anchor.start, index), end: Math.max(this.anchor.end, index) });

    this.endDrag();
    const { top, cellHeight } = getGrid(this.terminal);
    const isAboveScreen = point.y < top;
    if (!isAboveScreen && point.y < top + cellHeight * this.terminal.rows) return;
    this.autoScrollTimer = window.setTimeout(() => {
      this.terminal.scrollLines(isAboveScreen ? -1 : 1);
      this.dragTo(point);
    }, AUTO_SCROLL_INTERVAL_MS);
  }

  endDrag(): void {
    clearTimeout(this.autoScrollTimer);
  }

  private createHandle(edge: keyof CellRange): HTMLElement {
    const handle = document.createElement('div');
    handle.className = `selection-handle ${edge}`;
    handle.hidden = true;
    document.body.append(handle);

    // The finger is beside the cell that it moves, and keeps that distance during the drag.
    let offset: Point = { x: 0, y: 0 };
    handle.addEventListener('pointerdown', (event) => {
      const range = this.getSelectedRange();
      if (!range) return;
      const fixedIndex = edge === 'start' ? range.end : range.start;
      this.anchor = { start: fixedIndex, end: fixedIndex };
      const { cellWidth, cellHeight } = getGrid(this.terminal);
      const { x, y } = getCellOrigin(this.terminal, this.toCell(range[edge]));
      offset = { x: x + cellWidth / 2 - event.clientX, y: y + cellHeight / 2 - event.clientY };
      handle.setPointerCapture(event.pointerId);
    });
    handle.addEventListener('pointermove', ({ pointerId, clientX, clientY }) => {
      if (handle.hasPointerCapture(pointerId)) this.dragTo({ x: clientX + offset.x, y: clientY + offset.y });
    });
    handle.addEventListener('lostpointercapture', () => this.endDrag());
    // Keeps the focus, and with it the keyboard, in the input field.
    handle.addEventListener('mousedown', (event) => event.preventDefault());
    return handle;
  }

  private positionHandles(): void {
    const range = this.getSelectedRange();
    this.startHandle.hidden = this.endHandle.hidden = range === null;
    if (!range) return;
    const { cellWidth, cellHeight } = getGrid(this.terminal);
    const start = getCellOrigin(this.terminal, this.toCell(range.start));
    const end = getCellOrigin(this.terminal, this.toCell(range.end));
    moveElement(this.startHandle, { x: start.x, y: start.y + cellHeight });
    moveElement(this.endHandle, { x: end.x + cellWidth, y: end.y + cellHeight });
  }

  private getSelectedRange(): CellRange | null {
    const position = this.terminal.getSelectionPosition();
    if (!position) return null;
    const { start, end } = position;
    return {
      start: this.toIndex({ column: start.x, row: start.y }),
      end: this.toIndex({ column: end.x, row: end.y }) - 1,
    };
  }

  private selectRange({ start, end }: CellRange): void {
    const { column, row } = this.toCell(start);
    this.terminal.select(column, row, end - start + 1);
  }

  private isWordCell(index: number): boolean {
    const { column, row } = this.toCell(index);
    const cell = this.terminal.buffer.active.getLine(row)?.getCell(column);
    // The second half of a wide character has no text and a width of 0.
    return cell !== undefined && (cell.getWidth() === 0 || !WORD_SEPARATOR.test(cell.getChars()));
  }

  /** Returns false for the first cell of a line, unless the previous row wrapped into it. */
  private isJoinedToPrevious(index: number): boolean {
    const { column, row } = this.toCell(index);
    return column > 0 || (row > 0 && this.terminal.buffer.active.getLine(row)?.isWrapped === true);
  }

  private toIndex({ column, row }: Cell): number {
    return row * this.terminal.cols + column;
  }

  private toCell(index: number): Cell {
    return { column: index % this.terminal.cols, row: Math.floor(index / this.terminal.cols) };
  }
}
