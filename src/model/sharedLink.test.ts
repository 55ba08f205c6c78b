import * as fc from 'fast-check';
import { DEFAULT_CAMERA, MAX_PITCH, MAX_ZOOM, MIN_PITCH, MIN_ZOOM } from './camera';
import { MAX_PASTED_LENGTH, parsePastedLink } from './pastedLink';
import { SCENE_IDS } from './sceneId';
import { findLinkError, formatSharedLink, MAX_QUERY_LENGTH } from './sharedLink';
import { COLOR_MODES, DEFAULT_SIM_PARAMS, PARAM_RANGES, simParamsSchema, SLICE_AXES, TERM_FIELDS } from './simParams';

const createNumbers = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const contents = fc.record({
  params: fc.record({
    ...Object.fromEntries(Object.keys(DEFAULT_SIM_PARAMS).map((key) => [key, fc.boolean()])),
    ...Object.fromEntries(Object.entries(PARAM_RANGES).map(([key, { min, max }]) => [key, createNumbers(min, max)])),
    scene: fc.constantFrom(...SCENE_IDS),
    colorMode: fc.constantFrom(...COLOR_MODES),
    termField: fc.constantFrom(...TERM_FIELDS),
    sliceAxis: fc.constantFrom(...SLICE_AXES),
    slicePosition: createNumbers(0, 1),
    speed: fc.constantFrom(1, 0.5),
  }),
  cameraYaw: createNumbers(-3.14, 3.14),
  cameraPitch: createNumbers(MIN_PITCH, MAX_PITCH),
  cameraZoom: createNumbers(MIN_ZOOM, MAX_ZOOM),
});
const labUrls = fc.constantFrom('fluidlab://lab', 'http://localhost:8081/lab', 'https://example.org/year%209/lab/lab');
const surroundings = fc.constantFrom(
  ['', ''],
  ['  ', ' \n'],
  ['Ready for the lab? Open ', '.'],
  ['Homework (', '), due Friday. Use g=9.81 & explain.'],
  ['<', '>'],
  ['“', '”…'],
  ['Step 1:\n', '\n2\n3. Press Play'],
);
const separators = fc.constantFrom(' ', '\n', '\r\n', '\n    ', '\n> ', '\u200B', '\u00AD', '\u00A0');
const readQuery = (link) => Object.fromEntries(new URLSearchParams(link.split('?')[1]));

test('a shared link restores parameters and camera from surrounding text and line wraps', async () => {
  const wraps = fc.array(fc.tuple(fc.nat(), separators), { maxLength: 6 });
  await fc.assert(
    fc.property(contents, labUrls, surroundings, wraps, (content, labUrl, [prefix, suffix], insertions) => {
      const sharedLink = formatSharedLink(labUrl, content);
      expect(sharedLink.length - labUrl.length).toBeLessThan(500);
      expect(findLinkError(readQuery(`${sharedLink}.&utm_source=mail`))).toBeNull();
      const characters = [...sharedLink];
      for (const [index, separator] of insertions) characters[index % sharedLink.length] += separator;
      const { link } = parsePastedLink(prefix + characters.join('') + suffix);
      expect({ ...DEFAULT_SIM_PARAMS, ...link.params }).toEqual(content.params);
      expect(link.invalidKeys).toEqual([]);
      expect(link.camera).toMatchObject({
        yaw: expect.closeTo(content.cameraYaw, 2.9),
        pitch: expect.closeTo(content.cameraPitch, 2.9),
        zoom: expect.closeTo(content.cameraZoom, 2.9),
      });
    }),
    { seed: 61, numRuns: 300 },
  );
});

test('truncation at any character is detected, whether the link is pasted or opened', async () => {
  await fc.assert(
    fc.property(contents, labUrls, surroundings, (content, labUrl, [prefix, suffix]) => {
      const link = formatSharedLink(labUrl, content);
      for (let length = 0; length < link.length; length++) {
        const { error } = parsePastedLink(prefix + link.slice(0, length) + suffix);
        expect(length > labUrl.length ? ['truncated'] : ['truncated', 'noLink']).toContain(error);
        if (length > labUrl.length + 1) expect(findLinkError(readQuery(link.slice(0, length)))).toBe('truncated');
      }
    }),
    { seed: 62, numRuns: 25 },
  );
});

test.each([
  '/lab?scene=sphere&gravity=1.62',
  'Try https://example.org/physics/lab/?scene=sphere&gravity=1.62.',
  'See (fluidlab://lab?scene=sphere&amp;gravity=1,62), then answer 3 questions',
  'fluidlab://lab?scene=sphere&gravity=1.62\n2. Press Play',
  'fluidlab://lab?gravity=1.62&scene=sphere\n2',
  'fluidlab://lab?scene=sp\nhere&grav\nity=1.\n62',
  'fluidlab://lab?gravity=1.62&scene=sp\nhere. Thanks',
  '/lab? scene = sphere & gravity = 1.62 please',
  '/lab?scene=sphere&gravity=1.62#top',
  '/lab?scene=sphere&gravity=1.62 /lab?scene=dam&gravity=5',
])('reads the hand-written link in %j', (text) => {
  expect(parsePastedLink(text)).toEqual({
    link: { params: { scene: 'sphere', gravity: 1.62 }, camera: DEFAULT_CAMERA, invalidKeys: [] },
  });
});

test('a later link does not complete a truncated one', () => {
  const text = 'fluidlab://lab?f=1&gravity=1.\nfluidlab://lab?f=1&scene=dam&end=1';
  expect(parsePastedLink(text)).toEqual({ error: 'truncated' });
});

test('names an oversized link, oversized text and text without a link', () => {
  const oversizedLink = `fluidlab://lab?scene=dam&note=${'x'.repeat(MAX_QUERY_LENGTH)}`;
  expect(findLinkError(readQuery(oversizedLink))).toBe('tooLong');
  expect(parsePastedLink(oversizedLink)).toEqual({ error: 'tooLong' });
  expect(parsePastedLink(oversizedLink + 'x'.repeat(5e6))).toEqual({ error: 'tooLong' });
  expect(parsePastedLink(`${' '.repeat(MAX_PASTED_LENGTH)}/lab?scene=dam`)).toEqual({ error: 'textTooLong' });
  expect(parsePastedLink('https://example.org/?scene=dam')).toEqual({ error: 'noLink' });
  expect(parsePastedLink('https://example.org/lab?room=12')).toEqual({ error: 'noLink' });
});

test('any text gives an error or valid parameters', async () => {
  const fragments = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('f=1', '&gravity=', '%', '&end=1', '\n'));
  await fc.assert(
    fc.property(fc.array(fragments), (parts) => {
      const { link, error } = parsePastedLink(`/lab?${parts.join('')}`);
      const params = { ...DEFAULT_SIM_PARAMS, ...link?.params };
      expect(Boolean(link)).toBe(!error);
      expect(simParamsSchema.assert(params)).toEqual(params);
    }),
    { seed: 63, numRuns: 300 },
  );
});
