import { readdirSync } from 'node:fs';
import path from 'node:path';
import { LESSON_IDS } from '../src/model/lessonId';
import { TERM_PAGE_KEYS } from '../src/model/termPageKey';

/** The path of every screen: each static route file, and each lesson and term. */
export const ROUTE_PATHS: readonly string[] = [
  ...readdirSync(path.join(__dirname, '../src/app'))
    .filter((file) => /^[a-z].*\.tsx$/.test(file))
    .map((file) => `/${file.replace(/(^index)?\.tsx$/, '')}`),
  ...LESSON_IDS.map((lessonId) => `/lessons/${lessonId}`),
  ...TERM_PAGE_KEYS.map((term) => `/terms/${term}`),
];
