import type { Browser, JSHandle, Page } from '@playwright/test';
import { build } from 'esbuild';

export const GLOBAL_NAME = 'pageModule';

type AnyFunction = (...args: never[]) => unknown;
type ExportedFunction<Module, Name extends keyof Module> = Extract<Module[Name], AnyFunction>;

/** A blank page that has loaded one module. */
export interface ModulePage<Module> {
  readonly page: Page;
  readonly moduleHandle: JSHandle<Module>;
  /** Calls an exported function in the page. Its arguments and result must be serializable. */
  readonly callExport: <Name extends keyof Module & string>(
    name: Name,
    ...args: Parameters<ExportedFunction<Module, Name>>
  ) => Promise<Awaited<ReturnType<ExportedFunction<Module, Name>>>>;
}

/** Returns a script that assigns the module's exports to the variable GLOBAL_NAME. */
export async function bundleModule(modulePath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [modulePath],
    bundle: true,
    write: false,
    globalName: GLOBAL_NAME,
    logLevel: 'silent',
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Bundles the module at `modulePath` and loads it into a new page, as the global `pageModule`. */
export async function openModulePage<Module>(browser: Browser, modulePath: string): Promise<ModulePage<Module>> {
  const [page, content] = await Promise.all([browser.newPage(), bundleModule(modulePath)]);
  page.on('console', (message) => {
    // Chromium logs the cause of each GL error, and also a performance warning about every readback.
    if (!message.text().includes('GPU stall')) console.error(message.text());
  });
  await page.addScriptTag({ content });
  const moduleHandle = await page.evaluateHandle<Record<string, AnyFunction>>(GLOBAL_NAME);
  return {
    page,
    moduleHandle: moduleHandle as JSHandle<Module>,
    callExport: (name, ...args) =>
      moduleHandle.evaluate((exports, call) => exports[call.name]?.(...call.args), {
        name,
        args,
      }) as Promise<never>,
  };
}
