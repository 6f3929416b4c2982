import type { ModuleName } from '@kezek/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Reveal } from '../../components/Reveal';
import { useUnreadNotifications } from '../../data/useUnreadNotifications';
import { GAP } from '../../theme/theme';
import { ModuleTile } from './ModuleTile';

/** The screen width, divided by the text scale, below which three labels no longer fit side by side. */
const MIN_THREE_COLUMN_WIDTH = 300;

/** Splits into rows of nearly equal length, so that four tiles are 2 + 2 and not 3 + 1. */
function splitIntoRows(modules: ModuleName[], maxColumnCount: number): ModuleName[][] {
  if (modules.length === 0) return [];

  const rowCount = Math.ceil(modules.length / maxColumnCount);
  const columnCount = Math.ceil(modules.length / rowCount);
  return [modules.slice(0, columnCount), ...splitIntoRows(modules.slice(columnCount), maxColumnCount)];
}

export function ModuleGrid({ modules }: { modules: ModuleName[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const unreadNotifications = useUnreadNotifications().data ?? [];
  const rows = splitIntoRows(modules, width / fontScale < MIN_THREE_COLUMN_WIDTH ? 2 : 3);

  return rows.map((row, rowIndex) => (
    <Reveal key={rowIndex} index={rowIndex + 2} style={styles.row}>
      {row.map((moduleName) => (
        <ModuleTile
          key={moduleName}
          moduleName={moduleName}
          isFullWidth={row.length === 1}
          unreadCount={unreadNotifications.filter((notification) => notification.module === moduleName).length}
        />
      ))}
    </Reveal>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GAP } });
