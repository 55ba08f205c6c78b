import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Menu, spacing } from '../../../ui';
import type { QuantityKey } from '../instrumentStore';

interface QuantityBarProps<Key> {
  readonly keys: readonly Key[];
  readonly value: Key;
  readonly onChange: (key: Key) => void;
  /** The export button. */
  readonly children: ReactNode;
}

export function QuantityBar<Key extends QuantityKey>({
  keys,
  value,
  onChange,
  children,
}: QuantityBarProps<Key>): ReactElement {
  const { t } = useTranslation();
  const getName = (key: QuantityKey): string => t(`instruments.quantities.${key}`);
  return (
    <View style={styles.bar}>
      <Menu
        label={t('instruments.quantity', { name: getName(value) })}
        trigger={getName(value)}
        options={keys.map((key) => ({ value: key, label: getName(key) }))}
        value={value}
        onChange={onChange}
        style={styles.menu}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: spacing.sm }, menu: { flex: 1 } });
