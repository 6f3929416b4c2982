import { getMapColors } from '@kezek/app/src/theme/mapColors';
import { useTheme } from '@kezek/app/src/theme/theme';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { Camera, ViewSize } from './mapProjection';

const BLOCK_SIZE_METERS = 110;
const ROTATION_DEGREES = -7;
const MAIN_ROAD_INTERVAL = 4;
/** Block sizes in points. */
const MIN_BLOCK_SIZE = 34;
const MIN_BLOCK_SIZE_FOR_BUILDINGS = 56;

/** A repeatable value from 0 to 1 for a grid cell. */
function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7 + 1) * 43758.5453) % 1;
}

/** Parks are scattered at random, apart from the one around the seeded Park Kiosk. */
function isParkCell(column: number, row: number): boolean {
  return (row === -2 && (column === -1 || column === 0)) || hashCell(column, row) < 0.07;
}

function buildRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Four buildings of uneven size, in block units. */
function buildBuildingsPath(column: number, row: number): string {
  const leftWidth = 0.2 + hashCell(row, column) * 0.26;
  const heights = [0.2 + hashCell(column + 9, row) * 0.26, 0.2 + hashCell(column, row + 9) * 0.26];

  return heights
    .map((height, index) => {
      const x = column + 0.14 + index * (leftWidth + 0.06);
      const width = index === 0 ? leftWidth : 0.66 - leftWidth;
      return (
        buildRectanglePath(x, row + 0.14, width, height) +
        buildRectanglePath(x, row + 0.2 + height, width, 0.66 - height)
      );
    })
    .join('');
}

function listIndexes(center: number, radius: number): number[] {
  return Array.from({ length: 2 * radius + 1 }, (_, index) => Math.floor(center) - radius + index);
}

/** An endless invented city. It is drawn in block units, with the projection's origin at the centre of block 0, 0. */
export function StreetGrid({ camera, size }: { camera: Camera; size: ViewSize }): ReactNode {
  const colors = getMapColors(useTheme().isDark);
  const trueBlockSize = BLOCK_SIZE_METERS * camera.pointsPerMeter;
  const blockSize = trueBlockSize * 2 ** Math.max(0, Math.ceil(Math.log2(MIN_BLOCK_SIZE / trueBlockSize)));

  const angle = (-ROTATION_DEGREES * Math.PI) / 180;
  const offsetX = (size.width / 2 - camera.x) / blockSize;
  const offsetY = (size.height / 2 - camera.y) / blockSize;
  const radius = Math.ceil(Math.hypot(size.width, size.height) / 2 / blockSize) + 1;
  const columns = listIndexes(offsetX * Math.cos(angle) - offsetY * Math.sin(angle), radius);
  const rows = listIndexes(offsetX * Math.sin(angle) + offsetY * Math.cos(angle), radius);
  const cells = columns.flatMap((column) => rows.map((row) => ({ column, row, isPark: isParkCell(column, row) })));

  function buildRoadsPath(interval: number): string {
    return [
      ...columns.filter((column) => column % interval === 0).map((column) => `M${column} ${rows[0]}v${rows.length}`),
      ...rows.filter((row) => (row + 2) % interval === 0).map((row) => `M${columns[0]} ${row}h${columns.length}`),
    ].join('');
  }

  const parks = cells.filter(({ isPark }) => isPark);
  const builtCells = blockSize < MIN_BLOCK_SIZE_FOR_BUILDINGS ? [] : cells.filter(({ isPark }) => !isPark);
  return (
    <>
      <Rect width={size.width} height={size.height} fill={colors.land} />
      <G
        transform={`translate(${camera.x} ${camera.y}) rotate(${ROTATION_DEGREES}) scale(${blockSize}) translate(-0.5 -0.5)`}
      >
        <Path d={parks.map(({ column, row }) => buildRectanglePath(column, row, 1, 1)).join('')} fill={colors.park} />
        <Path
          d={builtCells.map(({ column, row }) => buildBuildingsPath(column, row)).join('')}
          fill={colors.building}
        />
        <Path d={buildRoadsPath(1)} stroke={colors.road} strokeWidth={0.07} />
        <Path d={buildRoadsPath(MAIN_ROAD_INTERVAL)} stroke={colors.mainRoad} strokeWidth={0.17} />
      </G>
    </>
  );
}
