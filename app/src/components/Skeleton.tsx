import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, RADIUS } from '../theme/theme';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';

export type SkeletonShape = 'rows' | 'cards' | 'grid';

const GRID_COLUMN_COUNT = 3;
const ROW_COUNTS: Record<SkeletonShape, number> = { rows: 5, cards: 3, grid: 4 };

function SkeletonLines(): ReactNode {
  const styles = useStyles();

  return (
    <View style={[layoutStyles.stack, layoutStyles.grow]}>
      <View style={[styles.line, styles.longLine]} />
      <View style={styles.line} />
    </View>
  );
}

export function SkeletonRow(): ReactNode {
  return (
    <View style={layoutStyles.row}>
      <View style={useStyles().icon} />
      <SkeletonLines />
    </View>
  );
}

/** The placeholder for content that is loading, in that content's shape. */
export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderRow(_item: unknown, rowIndex: number): ReactNode {
    if (shape === 'grid') {
      return (
        <View key={rowIndex} style={layoutStyles.row}>
          {Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) => (
            <Card key={columnIndex} style={layoutStyles.fill}>
              <View style={styles.icon} />
              <SkeletonLines />
            </Card>
          ))}
        </View>
      );
    }
    return (
      <Card key={rowIndex} variant={shape === 'rows' ? 'row' : 'card'}>
        <SkeletonRow />
        {shape === 'cards' && <View style={styles.block} />}
      </Card>
    );
  }

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layoutStyles.stack}>
      {Array.from({ length: ROW_COUNTS[shape] }, renderRow)}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  icon: { width: 40, height: 40, marginVertical: 2, borderRadius: RADIUS.icon, backgroundColor: colors.surfaceVariant },
  line: { width: '40%', height: 10, borderRadius: RADIUS.full, backgroundColor: colors.surfaceVariant },
  longLine: { width: '70%' },
  block: { height: 44, borderRadius: RADIUS.row, backgroundColor: colors.surfaceVariant },
}));
