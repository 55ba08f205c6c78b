import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createProjection, projectPosition, type ViewRectangle } from '../../../model/projection';
import { colors, radii, spacing, Text } from '../../../ui';
import { useControl } from '../../simulation/controllerContext';
import { useLesson } from '../lessonContext';

/** Names the parts of a scene that its picture does not explain. Each label is centred on its position. */
export function SceneLabels({ frame }: { readonly frame: ViewRectangle }): ReactElement[] {
  const { lesson, text } = useLesson();
  const camera = useControl((controls) => controls.camera);
  const { width, height } = frame;
  return (lesson.view.labelPositions ?? []).map((position, index) => {
    const { x, y } = projectPosition(createProjection(camera, frame), position);
    return (
      <View key={index} style={[styles.area, { left: x - width / 2, top: y - height / 2, width, height }]}>
        <View style={styles.label}>
          <Text variant="caption" maxFontScale={1.2}>
            {text.sceneLabels?.[index]}
          </Text>
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
