import type { ProfileDocument } from "../../../domain/documents/profile";
import type { Gender } from "../../../domain/genders";
import { MAX_DISTANCE_KM } from "../../../domain/limits";
import type { Mode } from "../../../domain/modes";
import { MINUTE_MS } from "../../../domain/time";
import type { Dependencies } from "../dependencies";
import type { ServerSettings } from "../interfaces";
import { isVisible, type MatchableProfile } from "./eligibility";
import { getCell, getFilterBox, listCoveringCells, type BoundingBox } from "./grid";
import { getSeededFraction } from "./seededRandom";

interface Grid {
  /** A viewer searches the first grid whose `maxDistanceKm` is at least their own. */
  maxDistanceKm: number;
  /** Larger cells store fewer index entries for a profile and scan more for a query. */
  cellKm: number;
}

const COARSEST_GRID: Grid = { maxDistanceKm: MAX_DISTANCE_KM, cellKm: 4 * MAX_DISTANCE_KM };
const GRIDS: Grid[] = [
  { maxDistanceKm: 10, cellKm: 40 },
  { maxDistanceKm: 50, cellKm: 200 },
  COARSEST_GRID,
];

/** The indexed fields by which the draw finds a profile. The box bounds its distance limit. */
export interface PoolEntry extends BoundingBox {
  /** One for each combination of grid cell and gender from which a viewer can be eligible. */
  partitions: string[];
  /** The profile's fixed random position in the draw order, in [0, 1). */
  drawKey: number;
  /** The epoch minute of the last write, plus `drawKey` to break ties. */
  changeKey: number;
}

export interface StoredProfile extends ProfileDocument {
  /** Null while the profile is hidden, which removes it from the draw's indexes. */
  pool: PoolEntry | null;
}

export interface PoolProfile extends MatchableProfile {
  pool: PoolEntry;
}

function formatPartition(
  mode: Mode,
  candidateGender: Gender,
  viewerGender: Gender,
  grid: Grid,
  cell: string,
): string {
  return [mode, candidateGender, viewerGender, grid.cellKm, cell].join(":");
}

export function getDrawKey(settings: ServerSettings, profileId: string): number {
  return getSeededFraction(settings, profileId);
}

export function getEpochMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS);
}

/** Returns the partitions, one per gender of interest, that hold everyone eligible for `viewer`. */
export function listViewerPartitions(viewer: MatchableProfile): string[] {
  const grid =
    GRIDS.find(({ maxDistanceKm }) => viewer.maxDistanceKm <= maxDistanceKm) ?? COARSEST_GRID;
  const cell = getCell(viewer.position, grid.cellKm);
  return viewer.interestedIn.map((candidateGender) =>
    formatPartition(viewer.mode, candidateGender, viewer.gender, grid, cell),
  );
}

/** Returns every partition that a viewer who is eligible for `candidate` can search. */
export function listCandidatePartitions(candidate: MatchableProfile): string[] {
  return GRIDS.flatMap((grid) => {
    const radiusKm = Math.min(candidate.maxDistanceKm, grid.maxDistanceKm);
    return listCoveringCells(candidate.position, radiusKm, grid.cellKm).flatMap((cell) =>
      candidate.interestedIn.map((viewerGender) =>
        formatPartition(candidate.mode, candidate.gender, viewerGender, grid, cell),
      ),
    );
  });
}

export function buildPoolEntry(
  { settings, clock }: Dependencies,
  profile: ProfileDocument,
): PoolEntry | null {
  if (!isVisible(profile)) return null;
  const drawKey = getDrawKey(settings, profile.id);
  return {
    ...getFilterBox(profile.position, profile.maxDistanceKm),
    partitions: listCandidatePartitions(profile),
    drawKey,
    changeKey: getEpochMinute(clock.now()) + drawKey,
  };
}
