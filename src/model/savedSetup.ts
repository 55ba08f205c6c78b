import type { SimParams } from './simParams';

/** The part of the Lab's state that a setup restores. */
export interface SetupContent {
  readonly params: SimParams;
  readonly cameraYaw: number;
  readonly cameraPitch: number;
  readonly cameraZoom: number;
}

export interface SavedSetup extends SetupContent {
  /** UUID. */
  readonly id: string;
  readonly name: string;
  /** ISO 8601. */
  readonly createdAt: string;
  readonly updatedAt: string;
}
