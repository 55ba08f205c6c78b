import { GLView } from 'expo-gl';
import { Component, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type ViewProps } from 'react-native';
import { ContextLostError } from '../../engine/runtime/runtime';
import type { ViewContext } from '../../services/graphics';
import { useServices } from '../../services/services';

/** Phones have no callback for a context that fails to start. In ms. */
const CONTEXT_TIMEOUT = 10_000;
/** A module constant, because GLView recreates its context for each new object. */
const CONTEXT_ATTRIBUTES: WebGLContextAttributes = {
  alpha: false,
  antialias: false,
  depth: false,
  powerPreference: 'high-performance',
};

interface BoundaryProps {
  readonly onFailure: (error: unknown) => void;
  readonly children: ReactNode;
}

/** In a browser without WebGL, GLView throws while it mounts. */
class SurfaceErrorBoundary extends Component<BoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onFailure(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}

interface GraphicsSurfaceProps extends Pick<ViewProps, 'onLayout'> {
  /** Called again, with a new context, when Android shows a screen that was covered. */
  readonly onContextCreate: (gl: ViewContext) => void;
  /** Receives a ContextLostError when a browser has lost the context, and another error when none starts. */
  readonly onFailure: (error: unknown) => void;
}

/** A GLView that fills its parent. */
export function GraphicsSurface({ onContextCreate, onFailure, onLayout }: GraphicsSurfaceProps): ReactElement {
  const { graphics } = useServices();
  const hasContext = useRef(false);
  const checkContext = useEffectEvent(() => {
    if (!hasContext.current) onFailure(new Error(`no GL context after ${CONTEXT_TIMEOUT} ms`));
  });
  useEffect(() => {
    const timer = setTimeout(() => checkContext(), CONTEXT_TIMEOUT);
    return () => clearTimeout(timer);
  }, []);
  const browserProps = Platform.select({
    web: { webglContextAttributes: CONTEXT_ATTRIBUTES, onContextLost: () => onFailure(new ContextLostError()) },
  });
  return (
    <SurfaceErrorBoundary onFailure={onFailure}>
      <GLView
        style={StyleSheet.absoluteFill}
        msaaSamples={0}
        onLayout={onLayout}
        onContextCreate={(gl) => {
          hasContext.current = true;
          onContextCreate(graphics.prepareContext(gl));
        }}
        {...browserProps}
      />
    </SurfaceErrorBoundary>
  );
}
