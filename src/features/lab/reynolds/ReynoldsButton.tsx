import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, Touchable, type TextProps } from '../../../ui';
import { Readout } from '../Readout';
import { ReynoldsDialog } from './ReynoldsDialog';
import { useReynoldsTextSelector } from './useReynolds';

export function ReynoldsNumber(props: TextProps): ReactElement {
  return <Readout {...props} selectText={useReynoldsTextSelector()} />;
}

interface ReynoldsButtonProps {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** Opens the dialog with U, L and ν. */
export function ReynoldsButton({ children, style }: ReynoldsButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={[styles.button, style]}>
        {children}
      </Touchable>
      {isOpen && <ReynoldsDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
});
