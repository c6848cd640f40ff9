import type { Coordinates } from "../../../domain/coordinates";

/** Rounded down from 111.19, so that a bounding box is never smaller than its circle. */
const KM_PER_DEGREE = 111;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** In degrees. `west` is below -180 or `east` above 180 if the box crosses the date line. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

function getBoundingBox({ lat, lng }: Coordinates, radiusKm: number): BoundingBox {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const containsPole = Math.abs(lat) + latRadius >= 90;
  const sine = Math.sin(latRadius * RADIANS_PER_DEGREE) / Math.cos(lat * RADIANS_PER_DEGREE);
  const lngRadius = containsPole ? 180 : Math.asin(sine) / RADIANS_PER_DEGREE;
  return {
    south: Math.max(-90, lat - latRadius),
    north: Math.min(90, lat + latRadius),
    west: lng - lngRadius,
    east: lng + lngRadius,
  };
}

/** Returns a box around the circle for range filters. At the date line it spans all longitudes. */
export function getFilterBox(center: Coordinates, radiusKm: number): BoundingBox {
  const box = getBoundingBox(center, radiusKm);
  return box.west <= -180 || box.east >= 180 ? { ...box, west: -180, east: 180 } : box;
}

function getRow(lat: number, cellKm: number): number {
  return Math.floor((lat * KM_PER_DEGREE) / cellKm);
}

/** Rows have fewer columns toward the poles, so that no cell is narrower than `cellKm`. */
function getColumnCount(row: number, cellKm: number): number {
  const polewardLat = (Math.max(Math.abs(row), Math.abs(row + 1)) * cellKm) / KM_PER_DEGREE;
  const circumferenceKm = 360 * KM_PER_DEGREE * Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return Math.max(1, Math.floor(circumferenceKm / cellKm));
}

function getColumn(lng: number, columnCount: number): number {
  return Math.floor(((lng + 180) / 360) * columnCount);
}

function formatCell(row: number, column: number, columnCount: number): string {
  return `${row},${(column + columnCount) % columnCount}`;
}

/** Returns the id of the cell that contains `position`, in a grid of cells `cellKm` high. */
export function getCell(position: Coordinates, cellKm: number): string {
  const row = getRow(position.lat, cellKm);
  const columnCount = getColumnCount(row, cellKm);
  return formatCell(row, getColumn(position.lng, columnCount), columnCount);
}

/** Returns the ids of the cells that together contain every point within `radiusKm` of `center`. */
export function listCoveringCells(center: Coordinates, radiusKm: number, cellKm: number): string[] {
  const { south, north, west, east } = getBoundingBox(center, radiusKm);
  const cells = new Set<string>();
  for (let row = getRow(south, cellKm); row <= getRow(north, cellKm); row++) {
    const columnCount = getColumnCount(row, cellKm);
    const lastColumn = getColumn(east, columnCount);
    for (let column = getColumn(west, columnCount); column <= lastColumn; column++) {
      cells.add(formatCell(row, column, columnCount));
    }
  }
  return [...cells];
}
