import { rejectCalls, type CallHook } from './hooks';

/** The methods that are unusable in expo-gl 58 or on common phone drivers, whatever their arguments. */
export const METHOD_RULES: readonly CallHook[] = [
  rejectCalls(/Sync|^compressedTex/, 'not implemented by expo-gl'),
  rejectCalls(
    [
      'getActiveUniformBlockParameter',
      'getBufferSubData',
      'getFramebufferAttachmentParameter',
      'getIndexedParameter',
      'getRenderbufferParameter',
      'getTexParameter',
      'getUniform',
      'getVertexAttrib',
      'getVertexAttribOffset',
      'renderbufferStorageMultisample',
    ],
    'not implemented by expo-gl',
  ),
  rejectCalls(['finish', 'flush'], 'expo-gl neither submits the queue nor waits'),
  rejectCalls(['invalidateFramebuffer'], 'has no effect in expo-gl'),
  rejectCalls(['getContextAttributes', 'isContextLost'], 'expo-gl returns a constant'),
  rejectCalls(['getAttachedShaders', 'getQuery'], 'expo-gl can return the handle of another object'),
  rejectCalls(/^vertexAttrib\dfv$/, 'expo-gl ignores index and writes attribute 0'),
  rejectCalls(['beginTransformFeedback', 'transformFeedbackVaryings'], 'transform feedback crashes PowerVR drivers'),
  rejectCalls(['framebufferTextureLayer', 'copyTexSubImage3D'], 'Adreno drivers mishandle texture layers'),
];
