import { isReliablePosition, type Position } from '@kezek/domain';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsForeground } from '../../data/connectivity/ConnectivityProvider';
import { useDevicePermission } from '../../data/useDevicePermission';
import type { LocationFailure, LocationReading } from '../../services/LocationService';
import { useServices } from '../../services/Services';

const MAX_POSITION_AGE_MS = 15_000;

export type LocationProblem = LocationFailure | 'not_requested' | 'denied' | 'inaccurate' | 'mocked';

export interface LivePosition {
  /** The last reliable position. It is kept when the fix is lost, as happens indoors. */
  position: Position | null;
  /** Why the latest reading is unusable. With no position and no problem, the first reading is still pending. */
  problem: LocationProblem | null;
  /** Resolves with a reliable position at most 15 s old, or with null after setting `problem`. */
  getFreshPosition: () => Promise<Position | null>;
}

function findProblem(reading: LocationReading): LocationProblem | null {
  if ('failure' in reading) return reading.failure;
  if (reading.position.mocked) return 'mocked';
  return isReliablePosition(reading.position) ? null : 'inaccurate';
}

/** Watches the position while the calling screen is in view. It never asks for permission. */
export function useLivePosition(): LivePosition {
  const { location } = useServices();
  const { status } = useDevicePermission('location', location);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [position, setPosition] = useState<Position | null>(null);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const latestFixRef = useRef<{ position: Position; receivedAt: number } | null>(null);

  const applyReading = useCallback((reading: LocationReading): Position | null => {
    const readingProblem = findProblem(reading);
    const reliablePosition = 'position' in reading && !readingProblem ? reading.position : null;

    latestFixRef.current = reliablePosition && { position: reliablePosition, receivedAt: Date.now() };
    setProblem(readingProblem);
    if (reliablePosition) setPosition(reliablePosition);
    return reliablePosition;
  }, []);

  const isWatching = status === 'granted' && isFocused && isForeground;
  useEffect(
    () => (isWatching ? location.watchPosition(applyReading) : undefined),
    [isWatching, location, applyReading],
  );

  const getFreshPosition = useCallback(async () => {
    const latestFix = latestFixRef.current;
    if (latestFix && Date.now() - latestFix.receivedAt <= MAX_POSITION_AGE_MS) return latestFix.position;
    return applyReading(await location.getCurrentPosition());
  }, [location, applyReading]);

  if (status === 'requestable') return { position: null, problem: 'not_requested', getFreshPosition };
  if (status === 'denied') return { position: null, problem: 'denied', getFreshPosition };
  return { position, problem, getFreshPosition };
}
