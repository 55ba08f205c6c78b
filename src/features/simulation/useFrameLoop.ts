import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { SCENES } from '../../content/scenes';
import { createEngine } from '../../engine/runtime/createEngine';
import type { FrameLoop } from '../../engine/runtime/frameLoop';
import { GRID_SIZE_BY_QUALITY, QUALITIES } from '../../model/appSettings';
import type { GridSize } from '../../model/physics';
import { useServices } from '../../services/services';
import { useSettings, useSettingsActions } from '../../state/settingsStore';
import { useStorageStatus } from '../../state/userDataContext';
import { isInBackground } from './appState';
import { connectFrameLoop } from './connectFrameLoop';
import type { SimulationController } from './controllerTypes';
import { showNotice, showSlowFramesNotice } from './notices';
import type { GraphicsContextState } from './useGraphicsContext';

/** Runs one frame loop per context, at the quality of the settings, while the screen is in the foreground. */
export function useFrameLoop(
  controller: SimulationController,
  { context, handleFailure }: GraphicsContextState,
  isFocused: boolean,
): void {
  const { clock } = useServices();
  const { quality } = useSettings();
  const { updateSettings, setMeasuredQuality } = useSettingsActions();
  const isQualityPending = useStorageStatus() === 'loading' && quality === null;
  const loopRef = useRef<FrameLoop | null>(null);
  const hasReportedSlowFrames = useRef(false);

  const reportFailure = useEffectEvent(handleFailure);
  const storeGridSize = useEffectEvent((gridSize: GridSize) =>
    setMeasuredQuality(QUALITIES.find((candidate) => GRID_SIZE_BY_QUALITY[candidate] === gridSize) ?? 'low'),
  );
  const reportSlowFrames = useEffectEvent(() => {
    if (hasReportedSlowFrames.current) return;
    hasReportedSlowFrames.current = true;
    showSlowFramesNotice(quality ?? 'low', (lowerQuality) => updateSettings({ quality: lowerQuality }));
  });

  useEffect(() => {
    if (!context) return;
    const { loop, disconnect } = connectFrameLoop(controller, (gridSize) => createEngine(context.gl, gridSize), clock, {
      onFailure: (error) => reportFailure(error),
      onGridSizeMeasured: (gridSize) => storeGridSize(gridSize),
      onNonFiniteField: () => showNotice('nonFinite'),
      onSlowFrames: () => reportSlowFrames(),
    });
    loopRef.current = loop;
    return () => {
      loopRef.current = null;
      disconnect();
    };
  }, [controller, context, clock]);

  // The effects below list `context` so that they also configure each new loop.
  useEffect(() => {
    loopRef.current?.setSuspended(!isFocused || isInBackground(AppState.currentState));
    const subscription = AppState.addEventListener('change', (state) => {
      // Suspend before pausing: while iOS is inactive, the readback of a pause would block JavaScript.
      loopRef.current?.setSuspended(!isFocused || isInBackground(state));
      // A hidden experiment has no Play button, so it continues by itself.
      if (isInBackground(state) && !controller.controls.getState().experiment.isHidden) controller.setPlaying(false);
    });
    return () => subscription.remove();
  }, [controller, context, isFocused]);

  useEffect(() => {
    if (!isQualityPending) loopRef.current?.loadGrid(quality ? GRID_SIZE_BY_QUALITY[quality] : SCENES.dam);
  }, [controller, context, quality, isQualityPending]);
}
