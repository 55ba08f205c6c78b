/** The context of a GLView. expo-gl adds `endFrameEXP`. */
export type ViewContext = WebGL2RenderingContext & { endFrameEXP(): void };

export interface Graphics {
  /** Returns the context that the engine draws with, given the one that a GLView has created. */
  prepareContext(gl: ViewContext): ViewContext;
}
