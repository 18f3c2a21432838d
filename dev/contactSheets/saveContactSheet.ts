import escapeHtml from 'escape-html';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'output/sheets';
const CELL_GAP = 6;
const LABEL_HEIGHT = 20;

export interface SheetCell {
  label: string;
  /** An SVG document or a PNG file, scaled to fit the cell. */
  image: string | Buffer;
}

export interface SheetLayout {
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
}

function renderLabel(label: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text x="50%" y="14" text-anchor="middle" font-family="sans-serif" font-size="12" fill="#C8C8CE">${escapeHtml(label)}</text>
    </svg>`,
  );
}

/** Writes `cells` as a labeled grid to `<OUTPUT_DIRECTORY>/<sheetName>.png` and prints the path. */
export async function saveContactSheet(
  sheetName: string,
  cells: SheetCell[],
  { columnCount, cellWidth, cellHeight }: SheetLayout,
): Promise<void> {
  const columnWidth = cellWidth + CELL_GAP;
  const rowHeight = cellHeight + LABEL_HEIGHT + CELL_GAP;
  const overlays = await Promise.all(
    cells.map(async (cell, index) => {
      const left = CELL_GAP + (index % columnCount) * columnWidth;
      const top = CELL_GAP + Math.floor(index / columnCount) * rowHeight;
      const image = await sharp(Buffer.from(cell.image))
        .resize(cellWidth, cellHeight, { fit: 'contain', background: 'transparent' })
        .png()
        .toBuffer();
      return [
        { input: image, left, top },
        { input: renderLabel(cell.label, cellWidth), left, top: top + cellHeight },
      ];
    }),
  );

  const width = CELL_GAP + columnCount * columnWidth;
  const height = CELL_GAP + Math.ceil(cells.length / columnCount) * rowHeight;
  const outputPath = path.resolve(OUTPUT_DIRECTORY, `${sheetName}.png`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#111111' } })
    .composite(overlays.flat())
    .toFile(outputPath);
  console.log(outputPath);
}
