export type MethodName = {
  [Key in keyof WebGL2RenderingContext]: WebGL2RenderingContext[Key] extends CallableFunction ? Key : never;
}[keyof WebGL2RenderingContext];

/** Runs around the calls of the methods that it selects, and throws when a call would misbehave on a phone. */
export interface CallHook {
  readonly methods: readonly MethodName[] | RegExp;
  readonly before?: (args: readonly unknown[], method: string) => void;
  readonly after?: (args: readonly unknown[], method: string) => void;
}

export class StrictGlError extends Error {
  override readonly name = 'StrictGlError';

  constructor(method: string, reason: string) {
    super(`${method}: ${reason}`);
  }
}

/** Creates a hook that throws `reason` for each call whose arguments satisfy `isRejected`. */
export function rejectCalls(
  methods: CallHook['methods'],
  reason: string,
  isRejected: (args: readonly unknown[], method: string) => boolean = () => true,
): CallHook {
  return {
    methods,
    before: (args, method) => {
      if (isRejected(args, method)) throw new StrictGlError(method, reason);
    },
  };
}
