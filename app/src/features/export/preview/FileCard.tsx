import { formatCsvValue, getCellText, type ExportCell } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  formatCount,
  KIOSK_THEMES,
  radii,
  spacing,
  Text,
  Tiles,
  type TileShape,
} from '../../../ui';
import type { ExportFormat, ExportPlan } from '../files/exportPlan';
import { PreviewTable } from './PreviewTable';

const PREVIEW_ROW_COUNT = 2;
const ICON_SIZE = 44;
const ICON_SHAPES: Record<ExportFormat, TileShape> = {
  csv: 'lines',
  xlsx: 'bars',
  zip: 'signature',
};

export function FileCard({ plan }: { plan: ExportPlan }): ReactNode {
  const styles = useStyles();
  const { tile0, tile2 } = KIOSK_THEMES.pine;
  const icon = { shape: ICON_SHAPES[plan.format], color: tile2, background: tile0 };
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.icon}>
          <Tiles rows={[[icon]]} tileSize={ICON_SIZE} />
        </View>
        <View style={styles.texts}>
          <Text variant="labelLarge">{plan.fileName}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {formatContents(plan)}
          </Text>
        </View>
      </View>
      <PreviewTable rows={listPreviewRows(plan)} />
      <Text variant="bodySmall" color="onSurfaceVariant">
        The file may hold personal details. Share it only with people who need it.
      </Text>
    </View>
  );
}

function formatContents({ format, rowCount, table, attachmentCount }: ExportPlan): string {
  const tableSize = `${formatCount(rowCount, 'row')} · ${formatCount(table.headers.length, 'column')}`;
  return format === 'zip' ? `${tableSize} · ${formatCount(attachmentCount, 'image')}` : tableSize;
}

/** Omits `response_id`, which would fill the width of a phone. */
function listPreviewRows({ format, delimiter, table, sampleRows }: ExportPlan): string[][] {
  const formatCell = (cell: ExportCell): string =>
    format === 'xlsx' ? getCellText(cell) : formatCsvValue(cell, delimiter);
  const rows = [table.headers, ...sampleRows.slice(0, PREVIEW_ROW_COUNT)];
  return rows.map((cells) => cells.slice(1).map(formatCell));
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { overflow: 'hidden', borderRadius: radii.control },
  texts: { flex: 1 },
}));
