import type { HwpDocument } from '@rhwp/core';
import { takeTextArt, type TextArt } from './hwp-text-art.ts';
import { readingText, type Box, type Cell, type Piece } from './reading-order.ts';

/** A node of the tree that the library lays a page out as. */
interface LayoutNode {
  type: string;
  bbox: { x: number; y: number; w: number; h: number };
  children?: LayoutNode[];
  text?: string;
  /** What is shown in place of `text`, such as a page's number. */
  displayText?: string;
  /** The index of a line's paragraph. */
  pi?: number;
  row?: number;
}

interface FormControl {
  formType?: string;
  value?: number;
  caption?: string;
  text?: string;
}

function boxOf({ bbox: { x, y, w, h } }: LayoutNode): Box {
  return { left: x, top: y, right: x + w, bottom: y + h };
}

function shownText(run: LayoutNode): string {
  return run.displayText ?? run.text ?? '';
}

function lineOf(line: LayoutNode, next: LayoutNode | undefined): Piece {
  const runs = (line.children ?? []).filter(({ type }) => type === 'TextRun');
  const [first, last] = [runs[0] ?? line, runs.at(-1) ?? line];
  const box = { ...boxOf(line), left: boxOf(first).left, right: boxOf(last).right };
  // A paragraph's line that ends far from the margin was broken by its author.
  const isFull = box.right > line.bbox.x + line.bbox.w * 0.75;
  const text = runs.map(shownText).join('');
  return { ...box, text, wraps: isFull && next?.type === 'TextLine' && next.pi === line.pi };
}

function labelOf({ formType = '', value, caption = '', text = '' }: FormControl): string {
  return /CheckBox|Radio/.test(formType) ? `${value ? '☑' : '☐'} ${caption}` : text || caption;
}

export function hwpPageText(document: HwpDocument, page: number, arts: TextArt[]): string {
  function piecesIn({ type, children = [] }: LayoutNode, cell?: Cell): Piece[] {
    const rows: Record<number, Cell[]> = {};
    return children.flatMap((node, index): Piece[] => {
      if (node.type === 'Cell') {
        const inner = { ...boxOf(node), row: (rows[node.row ?? 0] ??= []) };
        inner.row.push(inner);
        return piecesIn(node, inner);
      }
      if (node.type === 'Form') {
        const { x, y, w, h } = node.bbox;
        const control = JSON.parse(document.getFormObjectAt(page, x + w / 2, y + h / 2)) as FormControl;
        return [{ ...boxOf(node), text: labelOf(control), cell }];
      }
      const art = node.type === 'Rect' && takeTextArt(arts, node.bbox.w, node.bbox.h);
      if (art) return [{ ...boxOf(node), text: art.lines.join('\n'), cell }];
      // The text around a table that is set like a character belongs to no line.
      if (node.type === 'TextRun' && type !== 'TextLine')
        return [{ ...boxOf(node), text: shownText(node), cell }];
      const line = node.type === 'TextLine' ? [{ ...lineOf(node, children[index + 1]), cell }] : [];
      return [...line, ...piecesIn(node, cell)];
    });
  }
  return readingText(piecesIn(JSON.parse(document.getPageRenderTree(page)) as LayoutNode));
}
