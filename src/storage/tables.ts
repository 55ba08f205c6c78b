import type { Kysely } from 'kysely';

export interface SetupRow {
  id: string;
  name: string;
  params_json: string;
  camera_yaw: number;
  camera_pitch: number;
  camera_zoom: number;
  created_at: string;
  updated_at: string;
}

export interface ProgressRow {
  lesson_id: string;
  state: string;
  step: number;
  prediction_choice: number | null;
  /** 0 or 1. */
  prediction_correct: number | null;
  completed_at: string | null;
}

export interface SettingRow {
  key: string;
  value_json: string;
}

export interface Tables {
  saved_setups: SetupRow;
  lesson_progress: ProgressRow;
  settings: SettingRow;
}

export type Database = Kysely<Tables>;
