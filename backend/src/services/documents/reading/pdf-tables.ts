// A PDF knows nothing of tables: it has only text, and lines that happen to run around it.
import { floatsFrom, objectsOn, type Pdfium, type PdfPage } from './pdfium.ts';
import type { Box, Cell } from './reading-order.ts';

/** PDF's six numbers, which map (x, y) to (ax + cy + e, bx + dy + f). */
export type Matrix = number[];
export type Point = [x: number, y: number];

// From fpdf_edit.h.
const PATH_OBJECT = 2;
const FORM_OBJECT = 5;
const LINE_TO = 0;

/** Lines this close, in points, are taken as one, and a line may stop this short of a corner. */
const SLACK = 3;
/** A page with more is a map or a drawing. */
const MAX_RULES = 10_000;

export function transform([x, y]: Point, [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: Matrix): Point {
  return [a * x + c * y + e, b * x + d * y + f];
}

export function boxBetween([x1, y1]: Point, [x2, y2]: Point): Box {
  return { left: Math.min(x1, x2), top: Math.min(y1, y2), right: Math.max(x1, x2), bottom: Math.max(y1, y2) };
}

function* edgesOfPath(lib: Pdfium, path: number, matrices: Matrix[]): Generator<Box> {
  let last: Point = [0, 0];
  for (let index = 0; index < lib.FPDFPath_CountSegments(path); index++) {
    const segment = lib.FPDFPath_GetPathSegment(path, index);
    const own = floatsFrom(lib, 2, (at) => lib.FPDFPathSegment_GetPoint(segment, at, at + 4)) as Point;
    const point = matrices.reduce<Point>(transform, own);
    if (lib.FPDFPathSegment_GetType(segment) === LINE_TO) yield boxBetween(last, point);
    last = point;
  }
}

/** `matrices` lead from these objects' container to the page as it is read, innermost first. */
function* edgesOf(lib: Pdfium, objects: number[], matrices: Matrix[]): Generator<Box> {
  for (const object of objects) {
    const type = lib.FPDFPageObj_GetType(object);
    if (type !== PATH_OBJECT && type !== FORM_OBJECT) continue;
    const chain = [floatsFrom(lib, 6, (at) => lib.FPDFPageObj_GetMatrix(object, at)), ...matrices];
    if (type === PATH_OBJECT) yield* edgesOfPath(lib, object, chain);
    else {
      const length = lib.FPDFFormObj_CountObjects(object);
      yield* edgesOf(
        lib,
        Array.from({ length }, (_, index) => lib.FPDFFormObj_GetObject(object, index)),
        chain,
      );
    }
  }
}

/** The straight edges of everything that is drawn on a page. */
export function edgesOn(open: PdfPage, upright: Matrix): Box[] {
  const edges: Box[] = [];
  for (const edge of edgesOf(open.lib, objectsOn(open), [upright]))
    if (edges.push(edge) > MAX_RULES) return [];
  return edges;
}

/** Returns a function that gives the cell around a point: the nearest edges on all four sides. */
export function cellFinder(edges: Box[]): (point: Point) => Cell | undefined {
  const across = edges.filter(({ top, bottom, left, right }) => bottom - top < 1 && right - left > SLACK);
  const down = edges.filter(({ top, bottom, left, right }) => right - left < 1 && bottom - top > SLACK);
  const known: Cell[] = [];

  function enclosure([x, y]: Point): Box | undefined {
    const walls = down.filter(({ top, bottom }) => top <= y && y <= bottom).map(({ left }) => left);
    const floors = across.filter(({ left, right }) => left <= x && x <= right).map(({ top }) => top);
    const box = {
      left: Math.max(...walls.filter((wall) => wall <= x)),
      right: Math.min(...walls.filter((wall) => wall > x)),
      top: Math.max(...floors.filter((floor) => floor <= y)),
      bottom: Math.min(...floors.filter((floor) => floor > y)),
    };
    // Korean tables are often open at the sides, so one wall will do, but it must run the cell's whole height.
    const isWalled = (side: number): boolean =>
      [box.top + SLACK, box.bottom - SLACK].every((level) =>
        down.some(
          ({ left, top, bottom }) => Math.abs(left - side) < SLACK && top <= level && level <= bottom,
        ),
      );
    return isWalled(box.left) || isWalled(box.right) ? box : undefined;
  }

  function neighbours(box: Box, side: 'left' | 'right'): Box[] {
    const next = enclosure([box[side] + (side === 'left' ? -SLACK : SLACK), box.top + SLACK * 2]);
    return next ? [next, ...neighbours({ ...next, top: box.top }, side)] : [];
  }

  return ([x, y]) => {
    const box = enclosure([x, y]);
    if (!box) return undefined;
    const startsLevel = ({ top }: Box): boolean => Math.abs(top - box.top) < SLACK;
    const isThatCell = (cell: Cell): boolean => startsLevel(cell) && cell.left <= x && x < cell.right;
    if (!known.some(isThatCell)) {
      const row: Cell[] = [];
      const boxes = [...neighbours(box, 'left').reverse(), box, ...neighbours(box, 'right')];
      row.push(...boxes.filter(startsLevel).map((each) => ({ ...each, row })));
      known.push(...row);
    }
    return known.find(isThatCell);
  };
}
