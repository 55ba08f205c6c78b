import { type } from 'arktype';
import type { SavedSetup } from '../model/savedSetup';
import { simParamsSchema } from '../model/simParams';
import type { TableCodec } from './tableCodec';
import { timestampSchema } from './timestampSchema';

// The name's length is not checked again: grapheme boundaries change between Unicode versions.
const rowSchema = type({
  id: 'string.uuid',
  name: 'string > 0',
  params_json: type('string.json.parse').pipe(simParamsSchema),
  camera_yaw: 'number.safe',
  camera_pitch: 'number.safe',
  camera_zoom: 'number.safe > 0',
  created_at: timestampSchema,
  updated_at: timestampSchema,
}).pipe((row): SavedSetup => ({
  id: row.id,
  name: row.name,
  params: row.params_json,
  cameraYaw: row.camera_yaw,
  cameraPitch: row.camera_pitch,
  cameraZoom: row.camera_zoom,
  createdAt: row.created_at,
  updatedAt: row.updated_at,
}));

export const SETUP_CODEC: TableCodec<SavedSetup> = {
  table: 'saved_setups',
  keyColumn: 'id',
  parseRow: (row) => rowSchema(row),
  formatRow: (id, setup) => ({
    id,
    name: setup.name,
    params_json: JSON.stringify(setup.params),
    camera_yaw: setup.cameraYaw,
    camera_pitch: setup.cameraPitch,
    camera_zoom: setup.cameraZoom,
    created_at: setup.createdAt,
    updated_at: setup.updatedAt,
  }),
};
