import type { ModuleName } from '@kezek/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Reveal } from '../../components/Reveal';
import { useUnreadNotifications } from '../../data/useUnreadNotifications';
import { GAP } from '../../theme/theme';
import { ModuleTile, type TileSize } from './ModuleTile';

/** The screen width, divided by the text scale, below which three labels no longer fit side by side. */
const MIN_THREE_COLUMN_WIDTH = 300;

/** Splits into rows of nearly equal length, so that seven tiles are 3 + 2 + 2 and not 3 + 3 + 1. */
function splitIntoRows(modules: ModuleName[], maxColumnCount: number): ModuleName[][] {
  if (modules.length === 0) return [];

  const rowCount = Math.ceil(modules.length / maxColumnCount);
  const columnCount = Math.ceil(modules.length / rowCount);
  return [modules.slice(0, columnCount), ...splitIntoRows(modules.slice(columnCount), maxColumnCount)];
}

function getTileSize(moduleCount: number): TileSize {
  if (moduleCount === 1) return 'large';
  return moduleCount <= 4 ? 'medium' : 'small';
}

export function ModuleGrid({ modules }: { modules: ModuleName[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const unreadNotifications = useUnreadNotifications().data ?? [];
  const size = getTileSize(modules.length);
  const rows = splitIntoRows(modules, size === 'small' && width / fontScale >= MIN_THREE_COLUMN_WIDTH ? 3 : 2);

  return rows.map((row, rowIndex) => (
    <Reveal key={rowIndex} index={rowIndex + 2} style={styles.row}>
      {row.map((moduleName) => (
        <ModuleTile
          key={moduleName}
          moduleName={moduleName}
          size={size}
          unreadCount={unreadNotifications.filter((notification) => notification.module === moduleName).length}
        />
      ))}
    </Reveal>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GAP } });
