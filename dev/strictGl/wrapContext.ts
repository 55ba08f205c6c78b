import type { CallHook, MethodName } from './hooks';

type Method = (...args: unknown[]) => unknown;

function wrapMethod(name: string, callMethod: Method, hooks: readonly CallHook[]): Method {
  const selectedHooks = hooks.filter(({ methods }) =>
    methods instanceof RegExp ? methods.test(name) : methods.includes(name as MethodName),
  );
  if (selectedHooks.length === 0) return callMethod;
  return (...args) => {
    for (const hook of selectedHooks) hook.before?.(args, name);
    const result = callMethod(...args);
    for (const hook of selectedHooks) hook.after?.(args, name);
    return result;
  };
}

/** Copies `gl` with `hooks` around its methods. As in expo-gl, the copy has no canvas and a fixed drawing buffer size. */
export function wrapContext(gl: WebGL2RenderingContext, hooks: readonly CallHook[]): WebGL2RenderingContext {
  const wrapper: Record<string, unknown> = {};
  for (const key in gl) {
    const value: unknown = Reflect.get(gl, key);
    if (typeof value === 'function') wrapper[key] = wrapMethod(key, (value as Method).bind(gl), hooks);
    else if (key !== 'canvas') wrapper[key] = value;
  }
  return wrapper as unknown as WebGL2RenderingContext;
}
