import { type } from 'arktype';

/** Exactly the output of `Date.toISOString`. Other ISO 8601 forms neither sort as text nor parse in every engine. */
export const timestampSchema = type('string').narrow(
  (text, context) => new Date(text).toJSON() === text || context.mustBe('a UTC ISO 8601 timestamp'),
);
