import { chunk, range } from 'es-toolkit';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface GridProps extends PropsWithChildren {
  columnCount: number;
  gap: number;
}

/** Lays out its children in rows of `columnCount` cells of equal width. */
export function Grid({ columnCount, gap, children }: GridProps): ReactNode {
  return (
    <View style={{ gap }}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { flex: 1 } });
